import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Message} from 'components/Message';
import {Section} from 'components/Section';
import {chooseScore} from 'core/entry/changes';
import {chooseUnit} from 'core/entry/formatChanges';
import type {MatchEntry} from 'core/entry/matchEntry';
import {
  canNameResult,
  resultOf,
  scoreOf,
  validTargets,
} from 'core/entry/readEntry';
import type {Problems} from 'core/input/problems';
import {rulesOf} from 'core/matches/disciplines';
import {RESULTS} from 'core/matches/match';
import {finalScores, resultByScore} from 'core/matches/result';
import {t} from 'i18n';
import {describeProblem, hintForProblem} from 'i18n/describeProblem';
import {FinalScores} from './FinalScores';
import {InningsField} from './InningsField';
import {ResultChips} from './ResultChips';
import {ScoreStepper} from './ScoreStepper';
import {styles} from './styles';
import {
  useEntry,
  useEntryChange,
  useEntryChoice,
  useHabits,
  useOpponent,
} from './useEntry';

function pickScore(entry: MatchEntry, problems: Problems) {
  const rules = rulesOf(entry);
  const score = scoreOf(entry);
  const isLevel = !score || score.myScore === score.oppScore;
  const isForfeit = entry.format === 'forfeit';
  return {
    rules,
    score,
    inPoints: entry.inPoints,
    targets: validTargets(entry),
    leader: resultOf(entry) ?? (isLevel ? null : resultByScore(score)),
    isWide:
      rules.scoreUnit === 'points' ||
      Math.max(entry.myScore.length, entry.oppScore.length) > 2,
    canOverride: canNameResult(entry) && !isForfeit && !isLevel,
    problem:
      problems.myScore ??
      problems.oppScore ??
      (isForfeit ? undefined : problems.result),
  };
}

export function ScoreSection() {
  const habits = useHabits();
  const onChange = useEntryChange();
  const onChoose = useEntryChoice();
  const {
    rules,
    score,
    inPoints,
    targets,
    leader,
    isWide,
    canOverride,
    problem,
  } = useEntry(pickScore);
  const opponent = useOpponent().name || t('form.opponent');
  const finals = targets && finalScores(targets);

  const pointsSwitch = rules.canScoreInPoints && (
    <Chip
      label={t('form.scoreInPoints')}
      face="caption"
      icon={inPoints ? 'checkbox-marked' : 'checkbox-blank-outline'}
      color={inPoints ? 'text' : 'muted'}
      isSelected={inPoints}
      style={styles.link}
      onPress={() => onChoose(chooseUnit(!inPoints, habits))}
    />
  );
  return (
    <Section title={t(`form.${rules.scoreUnit}Score`)} aside={pointsSwitch}>
      <View style={styles.panels}>
        <ScoreStepper
          side="myScore"
          player={t('match.you')}
          isLeading={leader === 'win'}
          isWide={isWide}
        />
        <ScoreStepper
          side="oppScore"
          player={opponent}
          isLeading={leader === 'loss'}
          isWide={isWide}
        />
      </View>
      <Message text={describeProblem(problem)} hint={hintForProblem(problem)} />
      {finals?.win.length
        ? RESULTS.map(outcome => (
            <FinalScores
              key={outcome}
              result={outcome}
              scores={finals[outcome]}
              chosen={score}
              onChoose={final => onChange(chooseScore(final))}
            />
          ))
        : null}
      {canOverride && <ResultChips />}
      {rules.rowUnit === 'inning' && <InningsField />}
    </Section>
  );
}
