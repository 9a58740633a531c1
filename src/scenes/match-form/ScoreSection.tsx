import {memo} from 'react';
import {View} from 'react-native';
import {Message} from 'components/Message';
import {Section} from 'components/Section';
import {chooseScore} from 'core/entry/changes';
import {
  canNameResult,
  resultOf,
  scoreOf,
  validTargets,
} from 'core/entry/readEntry';
import {rulesOf} from 'core/matches/disciplines';
import {RESULTS} from 'core/matches/match';
import {finalScores, resultByScore} from 'core/matches/result';
import {t} from 'i18n';
import {describeProblem, hintForProblem} from 'i18n/describeProblem';
import {FinalScores} from './FinalScores';
import {ResultChips} from './ResultChips';
import {ScoreStepper} from './ScoreStepper';
import {RACE_VALUES, unlessChanged, type SectionProps} from './sectionProps';
import {styles} from './styles';
import {useOpponent} from './useOpponent';

export const ScoreSection = memo(
  (props: SectionProps) => {
    const {form} = props;
    const {values, problems, onChange} = form;
    const {scoreUnit} = rulesOf(values.discipline);
    const opponent = useOpponent(props).name || t('form.opponent');

    const score = scoreOf(values);
    const result = resultOf(values);
    const isLevel = !score || score.myScore === score.oppScore;
    const leader = result ?? (isLevel ? null : resultByScore(score));
    const targets = validTargets(values);
    const finals = targets && finalScores(targets);
    const isWide =
      scoreUnit === 'points' ||
      Math.max(values.myScore.length, values.oppScore.length) > 2;
    const isForfeit = values.format === 'forfeit';
    const problem =
      problems.myScore ??
      problems.oppScore ??
      (isForfeit ? undefined : problems.result);

    return (
      <Section title={t(`form.${scoreUnit}Score`)}>
        <View style={styles.panels}>
          <ScoreStepper
            form={form}
            side="myScore"
            player={t('match.you')}
            isLeading={leader === 'win'}
            isWide={isWide}
          />
          <ScoreStepper
            form={form}
            side="oppScore"
            player={opponent}
            isLeading={leader === 'loss'}
            isWide={isWide}
          />
        </View>
        <Message
          text={describeProblem(problem)}
          hint={hintForProblem(problem)}
        />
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
        {canNameResult(values) && !isForfeit && !isLevel && (
          <ResultChips form={form} />
        )}
      </Section>
    );
  },
  unlessChanged(...RACE_VALUES, 'myScore', 'oppScore', 'namedResult'),
);
