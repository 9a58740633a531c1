import {StyleSheet} from 'react-native';
import {Chip} from 'components/Chip';
import {EmptyState} from 'components/EmptyState';
import {MainButton} from 'components/MainButton';
import {Message} from 'components/Message';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import type {StandInNames} from 'core/career/repair';
import type {Opening, OpeningFault} from 'data/openStore';
import {t} from 'i18n';
import {recordCounts} from 'i18n/describeBackup';

interface Props {
  fault: OpeningFault;
  onRetry(): void;
  onGoOn(open: () => Promise<Opening>): void;
}

const STAND_IN_NAMES: StandInNames = {
  rival: number => t('recovery.rival', {number}),
  drill: number => t('recovery.drill', {number}),
};

function describeDamage(fault: OpeningFault & {status: 'damaged'}) {
  if (fault.isSalvaged) {
    const isWhole = Object.keys(fault.lostRows).length === 0;
    return t(isWhole ? 'recovery.salvaged' : 'recovery.salvagedInPart');
  }
  const records = recordCounts(list => fault.lostRows[list] ?? 0);
  return t('recovery.lost', {records: records || t('recovery.lostSettings')});
}

export function RecoveryScene({fault, onRetry, onGoOn}: Props) {
  return (
    <Screen
      title={t('common.appName')}
      footer={<MainButton label={t('common.tryAgain')} onPress={onRetry} />}>
      <ScrollArea isReadOnly>
        <EmptyState
          icon={fault.status === 'newer' ? 'update' : 'database-alert-outline'}
          title={t(`recovery.${fault.status}Title`)}
          message={t(`recovery.${fault.status}Message`)}
        />
        {fault.status === 'damaged' && (
          <>
            <Message text={describeDamage(fault)} />
            <Chip
              label={t('recovery.goOn')}
              style={styles.goOn}
              onPress={() => onGoOn(() => fault.goOn(STAND_IN_NAMES))}
            />
          </>
        )}
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({goOn: {flexGrow: 0}});
