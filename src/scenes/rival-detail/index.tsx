import {View} from 'react-native';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Dialog} from 'components/Dialog';
import {Figure} from 'components/Figure';
import {List} from 'components/List';
import {Message} from 'components/Message';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {rivalChoice} from 'core/entry/opponentChoice';
import {FINISHES} from 'core/matches/rows';
import {isOnlySnooker, overallResults} from 'core/stats/overview';
import {useNow} from 'data/hooks';
import {DisciplineRates} from 'features/figures/DisciplineRates';
import {PointsAFrame} from 'features/figures/PointsAFrame';
import {BreakCard, FinishingCard} from 'features/figures/RackCards';
import {RecentForm} from 'features/figures/RecentForm';
import {ScoreFigures} from 'features/figures/ScoreFigures';
import {RecordActions} from 'features/forms/RecordActions';
import {LogMatchButton} from 'features/matches/LogMatchButton';
import {MatchRow} from 'features/matches/MatchRow';
import {t} from 'i18n';
import {formatDay} from 'i18n/dates';
import {
  joinParts,
  recordText,
  scoreText,
  winRateText,
} from 'i18n/describeMatch';
import {bestRunUnit} from 'i18n/describeRacks';
import type {SceneProps} from 'navigation';
import {layout} from 'theme/layout';
import {useRivalDetail} from './useRivalDetail';

export function RivalDetailScene(props: SceneProps<'RivalDetail'>) {
  const view = useRivalDetail(props);
  const now = useNow();
  const {rival, overview, matches} = view;
  if (!rival) {
    return null;
  }
  const {name, notes} = rival;
  const [last] = matches;
  const overall = overallResults(overview.byDiscipline);
  const deleteAll = {isDestructive: true, onPress: () => view.onDelete(false)};

  const header = (
    <View style={layout.stack}>
      <Text role="heading" face="figure">
        {name}
      </Text>
      {last && <RecentForm results={view.recentForm} />}
      <View style={layout.wrap}>
        <Figure
          label={t('rivals.headToHead')}
          value={recordText(overall)}
          detail={last && t('rivals.winRate', {rate: winRateText(overall)})}
        />
        <Figure
          label={t('rivals.lastMeeting')}
          value={last && scoreText(last)}
          detail={
            last &&
            joinParts(t(`match.${last.result}`), formatDay(last.playedAt, now))
          }
          onPress={last && (() => view.onOpenMatch(last))}
        />
        <Figure
          label={t(
            isOnlySnooker(overview) ? 'snooker.ownBest' : 'rivals.bestRun',
          )}
          value={overview.bestRun?.length}
          isUnit
          detail={bestRunUnit(overview.bestRun)}
        />
        {view.theirBestBreak > 0 && (
          <Figure label={t('snooker.theirBest')} value={view.theirBestBreak} />
        )}
        <ScoreFigures totals={overview} />
        <PointsAFrame {...view.framePoints} />
      </View>
      <Card title={t('rivals.notes')}>
        <Text selectable color={notes ? 'text' : 'muted'}>
          {notes || t('rivals.noNotes')}
        </Text>
        <Chip
          label={t('rivals.editNotes')}
          icon="pencil-outline"
          onPress={view.onEditNotes}
        />
      </Card>
      {view.hasRacks && (
        <FinishingCard
          finishes={view.rackFigures.finishes}
          kinds={FINISHES}
          own={{name: t('rivals.breakAndRuns')}}
        />
      )}
      <BreakCard breakShots={view.rackFigures.breakShots} />
      {last && <DisciplineRates results={overview.byDiscipline} />}
      <Section title={t('matches.count', {count: matches.length})} />
    </View>
  );

  return (
    <Screen
      title={t('rivals.one')}
      onBack={view.onBack}
      footer={<LogMatchButton prefilled={{opponent: rivalChoice(rival)}} />}
      actions={
        <RecordActions
          onEdit={view.onEdit}
          onDelete={() => view.setDeleting(true)}
        />
      }>
      <List
        header={header}
        items={matches}
        keyOf={match => match.id}
        renderItem={match => (
          <MatchRow
            isRivalKnown
            match={match}
            onPress={() => view.onOpenMatch(match)}
          />
        )}
        empty={<Message tone="info" text={t('rivals.noMatches', {name})} />}
      />
      {view.isDeleting && (
        <Dialog
          title={t('rivals.deleteTitle', {name})}
          message={t(
            last ? 'rivals.deleteMessage' : 'rivals.deleteUnplayedMessage',
          )}
          actions={
            last
              ? [
                  {
                    label: t('rivals.keepMatches'),
                    onPress: () => view.onDelete(true),
                  },
                  {
                    label: t('rivals.deleteMatches', {count: matches.length}),
                    ...deleteAll,
                  },
                ]
              : [{label: t('rivals.deleteConfirm'), ...deleteAll}]
          }
          onCancel={() => view.setDeleting(false)}
        />
      )}
    </Screen>
  );
}
