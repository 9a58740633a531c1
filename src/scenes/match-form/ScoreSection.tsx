import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Message} from 'components/Message';
import {Section} from 'components/Section';
import {canNameResult, rulesFor, validTargets} from 'core/entry/format';
import type {MatchEntry} from 'core/entry/matchEntry';
import {resultOf} from 'core/entry/readEntry';
import {looksLikePoints} from 'core/entry/saveConcerns';
import {scoreOf, shownScore} from 'core/entry/score';
import type {Problems} from 'core/input/problems';
import {RESULTS} from 'core/matches/match';
import {finalScores, resultByScore} from 'core/matches/result';
import {t} from 'i18n';
import {describeProblem, hintForProblem} from 'i18n/describeProblem';
import {useEntry, useOpenDraft, useOpponent} from 'scenes/match-draft/useDraft';
import {FinalScores} from './FinalScores';
import {InningsField} from './InningsField';
import {ResultChips} from './ResultChips';
import {ScoreStepper} from './ScoreStepper';
import {styles} from './styles';

function pickScore(entry: MatchEntry, problems: Problems) {
  const rules = rulesFor(entry);
  const score = scoreOf(entry);
  const isLevel = !score || score.myScore === score.oppScore;
  const isForfeit = entry.terms.isForfeit;
  return {
    rules,
    score,
    mayBePoints: looksLikePoints(entry),
    targets: validTargets(entry),
    leader: resultOf(entry) ?? (isLevel ? null : resultByScore(score)),
    isWide:
      rules.scoreUnit === 'points' ||
      Object.values(shownScore(entry)).some(text => text.length > 2),
    canOverride: canNameResult(entry) && !isForfeit && !isLevel,
    problem:
      problems.myScore ??
      problems.oppScore ??
      (isForfeit ? undefined : problems.result),
  };
}

export function ScoreSection() {
  const {act} = useOpenDraft();
  const {
    rules,
    score,
    mayBePoints,
    targets,
    leader,
    isWide,
    canOverride,
    problem,
  } = useEntry(pickScore);
  const opponent = useOpponent().name || t('form.opponent');
  const finals = targets && finalScores(targets);

  return (
    <Section title={t(`form.${rules.scoreUnit}Score`)}>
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
      {mayBePoints && (
        <>
          <Message
            tone="warning"
            text={t('warnings.looksLikePoints', {...score})}
          />
          <Chip
            label={t('snooker.makeOneFrame')}
            color="gold"
            onPress={() => act({kind: 'makeOneFrame'})}
          />
        </>
      )}
      {finals?.win.length
        ? RESULTS.map(outcome => (
            <FinalScores
              key={outcome}
              result={outcome}
              scores={finals[outcome]}
              chosen={score}
              onChoose={final => act({kind: 'finalScore', score: final})}
            />
          ))
        : null}
      {canOverride && <ResultChips />}
      {rules.rowUnit === 'inning' && <InningsField />}
    </Section>
  );
}
