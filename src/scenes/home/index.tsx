import {View} from 'react-native';
import {EmptyState} from 'components/EmptyState';
import {Figure} from 'components/Figure';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {Switch} from 'components/Switch';
import {played} from 'core/stats/rates';
import {useNow} from 'data/hooks';
import {t} from 'i18n';
import {formatShortDate} from 'i18n/dates';
import {winRateText} from 'i18n/describeMatch';
import {bestRunUnit} from 'i18n/describeRacks';
import {DisciplineRates} from 'scenes/shared/DisciplineRates';
import {LogMatchButton} from 'scenes/shared/LogMatchButton';
import {layout} from 'theme/layout';
import {BackupReminder} from './BackupReminder';
import {Drafts} from './Drafts';
import {RecentForm} from './RecentForm';
import {RecordsCard} from './RecordsCard';
import {useHome} from './useHome';
import {WeeklyTrend} from './WeeklyTrend';

export function HomeScene() {
  const home = useHome();
  const now = useNow();
  const {overview, overall} = home;
  const {streak, bestRun, breakAndRuns} = overview;
  const hasResults = played(overall) > 0;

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
      footer={<LogMatchButton />}>
      <ScrollArea isReadOnly>
        <Drafts />
        <BackupReminder />
        <View style={layout.wrap}>
          <Figure
            label={t('home.winRate')}
            value={winRateText(overall)}
            detail={hasResults ? t('home.wonLost', {...overall}) : null}
          />
          <Figure
            label={t('home.streak')}
            value={
              streak && `${t(`match.${streak.result}Letter`)}${streak.length}`
            }
            detail={
              streak &&
              t('home.since', {date: formatShortDate(streak.since, now)})
            }
          />
          <Figure
            label={t('home.bestRun')}
            value={bestRun?.length}
            isUnit
            detail={bestRunUnit(bestRun)}
          />
          <Figure
            label={t('home.totalRacks')}
            value={hasResults ? overview.totalRacks : null}
            detail={
              breakAndRuns > 0
                ? t('home.breakAndRuns', {count: breakAndRuns})
                : null
            }
          />
        </View>
        {hasResults && (
          <>
            <RecentForm results={home.recentForm} />
            <WeeklyTrend weeks={overview.weeks} />
            <RecordsCard overview={overview} />
            <DisciplineRates results={overview.byDiscipline} />
          </>
        )}
        {home.hasSolo && (
          <Switch
            label={t('home.countSolo')}
            isOn={home.countsSolo}
            onToggle={home.onToggleSolo}
          />
        )}
        {home.isEmpty && (
          <EmptyState
            icon="billiards-rack"
            title={t('home.emptyTitle')}
            message={t('home.emptyMessage')}
          />
        )}
      </ScrollArea>
    </Screen>
  );
}
