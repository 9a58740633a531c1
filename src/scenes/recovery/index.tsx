import {StyleSheet} from 'react-native';
import {Chip} from 'components/Chip';
import {EmptyState} from 'components/EmptyState';
import {MainButton} from 'components/MainButton';
import {Message} from 'components/Message';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import type {PlaceholderNames} from 'core/career/repair';
import type {Opening, OpeningFault} from 'data/openStore';
import {t} from 'i18n';
import {recordCounts} from 'i18n/describeBackup';

interface Props {
  fault: OpeningFault;
  /** Opens the history afresh, or in the way given. */
  onReopen(open?: () => Promise<Opening>): void;
}

const PLACEHOLDER_NAMES: PlaceholderNames = {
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

export function RecoveryScene({fault, onReopen}: Props) {
  return (
    <Screen
      title={t('common.appName')}
      footer={
        <MainButton label={t('common.tryAgain')} onPress={() => onReopen()} />
      }>
      <ScrollArea isReadOnly>
        <EmptyState
          icon={fault.status === 'newer' ? 'update' : 'database-alert-outline'}
          title={t(`recovery.${fault.status}Title`)}
          message={t(`recovery.${fault.status}Message`)}
        />
        {fault.status === 'damaged' && (
          <>
            <Message isOutcome text={describeDamage(fault)} />
            <Chip
              label={t('recovery.openReadable')}
              style={styles.openReadable}
              onPress={() =>
                onReopen(() => fault.openReadable(PLACEHOLDER_NAMES))
              }
            />
          </>
        )}
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({openReadable: {flexGrow: 0}});
