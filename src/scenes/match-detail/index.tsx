import {useMemo} from 'react';
import {View} from 'react-native';
import {Ball} from 'components/Ball';
import {Banner} from 'components/Banner';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Icon} from 'components/Icon';
import {ResultBadge} from 'components/ResultBadge';
import {ScorePanel} from 'components/ScorePanel';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {Text} from 'components/Text';
import {rulesOf} from 'core/matches/disciplines';
import type {Match} from 'core/matches/match';
import {totalsOf} from 'core/matches/rackTotals';
import {closingRun, timelineOf} from 'core/matches/timeline';
import {selectMatch} from 'data/career/selectors';
import {useAppSelector} from 'data/hooks';
import {RecordActions} from 'features/forms/RecordActions';
import {useLeaveWhenGone} from 'features/forms/useLeaveWhenGone';
import {DeleteMatchDialog} from 'features/matches/DeleteMatchDialog';
import {t} from 'i18n';
import {formatDateTime} from 'i18n/dates';
import {disciplineName, formatText, joinParts} from 'i18n/describeMatch';
import type {SceneProps} from 'navigation';
import {layout} from 'theme/layout';
import {FrameByFrame} from './FrameByFrame';
import {RackByRack} from './RackByRack';
import {RackFigures} from './RackFigures';
import {RackTable} from './RackTable';
import {styles} from './styles';
import {useMatchDetail} from './useMatchDetail';

const OUTLINES = {win: 'green', loss: 'redText'} as const;

export function MatchDetailScene({route}: SceneProps<'MatchDetail'>) {
  const match = useAppSelector(state => selectMatch(state, route.params.id));
  useLeaveWhenGone(match);
  return match ? (
    <MatchDetail match={match} isJustLogged={route.params.isJustLogged} />
  ) : null;
}

function MatchDetail({
  match,
  isJustLogged = false,
}: {
  match: Match;
  isJustLogged?: boolean;
}) {
  const detail = useMatchDetail(match, isJustLogged);
  const rules = rulesOf(match);
  const timeline = useMemo(() => timelineOf(match), [match]);
  const rows = {steps: timeline.steps.slice(0, match.racks.length), rules};
  const rowKind = match.racks[0]?.kind;
  const {skillLevels, headStart} = match;
  const wasPlayed =
    !match.forfeit ||
    match.myScore + match.oppScore > 0 ||
    totalsOf(match) !== null;
  const sides = [
    [t('match.you'), match.myScore, match.result === 'win'],
    [detail.opponent, match.oppScore, match.result === 'loss'],
  ] as const;

  return (
    <Screen
      title={t('match.title')}
      onBack={detail.onDone}
      actions={
        <RecordActions
          onEdit={detail.onEdit}
          onDelete={() => detail.setDeleting(true)}
        />
      }
      footer={
        <>
          <Chip
            label={t('match.logAnother')}
            style={styles.action}
            onPress={detail.onLogAnother}
          />
          <Chip
            label={t('common.done')}
            style={styles.action}
            onPress={detail.onDone}
          />
        </>
      }>
      <ScrollArea isReadOnly>
        <View style={layout.row}>
          <Ball number={rules.ball} size={28} />
          <Text face="strong" style={layout.fill}>
            {joinParts(
              disciplineName(match.discipline),
              formatText(match),
              match.inPoints && t('form.pointsScore'),
            )}
          </Text>
          <ResultBadge result={match.result} size="word" />
        </View>
        <Text face="caption" color="muted" style={styles.when}>
          {joinParts(
            formatDateTime(match.playedAt),
            match.venue,
            match.isLeague && t('match.league'),
            match.isSolo && t('match.solo'),
            skillLevels && t('match.levels', skillLevels),
            headStart &&
              t('snooker.hadStart', {
                player:
                  headStart.side === 'me' ? t('match.you') : detail.opponent,
                points: headStart.points,
              }),
          )}
        </Text>
        <View style={styles.panels}>
          {sides.map(([player, score, hasWon], side) => (
            <ScorePanel
              key={side}
              player={player}
              outline={hasWon ? OUTLINES[match.result] : undefined}
              label={`${player}: ${score} ${t(`form.${rules.scoreUnit}Score`).toLowerCase()}`}>
              <Text
                face={score > 999 ? 'tightScore' : 'score'}
                color={hasWon ? 'text' : 'muted'}>
                {score}
              </Text>
            </ScorePanel>
          ))}
        </View>
        {detail.bests.length > 0 && (
          <Banner>
            {detail.bests.map(({kind, count}) => (
              <View key={kind} style={layout.row}>
                <Icon name="trophy" color="gold" />
                <Text face="label" color="gold" style={layout.fill}>
                  {t(
                    kind === 'highRun' && rules.runWord === 'break'
                      ? 'match.highestBreakBest'
                      : `match.${kind}Best`,
                    {count},
                  )}
                </Text>
              </View>
            ))}
          </Banner>
        )}
        {rowKind === 'frame' ? (
          <FrameByFrame {...rows} />
        ) : (
          <RackByRack {...rows} />
        )}
        {wasPlayed && (
          <RackFigures
            match={match}
            timeline={timeline}
            onEdit={detail.onEdit}
          />
        )}
        {match.notes.trim() !== '' && (
          <Card title={t('match.notes')}>
            <Text selectable>{match.notes}</Text>
          </Card>
        )}
        {detail.onOpenRival && (
          <Chip
            label={t('match.viewRival', {name: detail.opponent})}
            icon="sword-cross"
            onPress={detail.onOpenRival}
          />
        )}
        {rowKind && rowKind !== 'frame' && (
          <RackTable {...rows} closingRun={closingRun(match, timeline)} />
        )}
      </ScrollArea>
      {detail.isDeleting && (
        <DeleteMatchDialog
          match={match}
          onClose={() => detail.setDeleting(false)}
        />
      )}
    </Screen>
  );
}
