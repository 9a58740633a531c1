import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {played} from 'core/stats/rates';
import {t} from 'i18n';
import {useStartImport} from 'scenes/import/useStartImport';
import {DisciplineRates} from 'scenes/shared/DisciplineRates';
import {FigureScope, NothingInScope} from 'scenes/shared/FigureScope';
import {BackupReminder} from './BackupReminder';
import {Breakdown} from './Breakdown';
import {Drafts} from './Drafts';
import {Footer} from './Footer';
import {NextMatch} from './NextMatch';
import {RecordsCard} from './RecordsCard';
import {Tiles} from './Tiles';
import {useHome} from './useHome';
import {WeeklyTrend} from './WeeklyTrend';
import {SoloSwitch, WinRateCard} from './WinRateCard';

export function HomeScene() {
  const home = useHome();
  const onImport = useStartImport();
  const {overview, isEmpty} = home;
  const hasResults = played(home.overall) > 0;

  return (
    <Screen
      title={t('home.title')}
      actions={
        <IconButton
          label={t('settings.title')}
          icon="cog-outline"
          onPress={home.onOpenSettings}
        />
      }
      footer={<Footer />}>
      <ScrollArea isReadOnly>
        <Drafts />
        {!isEmpty && <FigureScope />}
        {(hasResults || isEmpty) && (
          <>
            <WinRateCard {...home} />
            <Tiles overview={overview} />
          </>
        )}
        <NextMatch />
        <BackupReminder />
        {hasResults ? (
          <>
            <RecordsCard overview={overview} />
            <Breakdown {...home} />
            <WeeklyTrend weeks={overview.weeks} matches={home.matches} />
            <DisciplineRates results={overview.byDiscipline} />
          </>
        ) : isEmpty ? (
          <EmptyState
            icon="billiards-rack"
            title={t('home.emptyTitle')}
            message={t('home.emptyMessage')}>
            <View>
              <Chip
                label={t('importing.title')}
                icon="file-import-outline"
                onPress={onImport}
              />
            </View>
          </EmptyState>
        ) : (
          <>
            {home.hasSolo && <SoloSwitch {...home} />}
            <NothingInScope />
          </>
        )}
      </ScrollArea>
    </Screen>
  );
}
