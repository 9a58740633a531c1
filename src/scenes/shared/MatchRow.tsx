import {Ball} from 'components/Ball';
import {ResultBadge} from 'components/ResultBadge';
import {Row} from 'components/Row';
import type {TouchableProps} from 'components/Touchable';
import {RULES} from 'core/matches/disciplines';
import type {Match} from 'core/matches/match';
import {useNow} from 'data/hooks';
import {t} from 'i18n';
import {formatDay} from 'i18n/dates';
import {
  disciplineName,
  highlightText,
  joinParts,
  scoreMarks,
  scoreText,
} from 'i18n/describeMatch';
import {useOpponentLabel} from './useOpponentLabel';

interface Props extends Omit<TouchableProps, 'label'> {
  match: Match;
}

export function MatchRow({match, ...touch}: Props) {
  const now = useNow();
  const opponent = useOpponentLabel()(match);
  const highlight = highlightText(match);
  const details = joinParts(
    disciplineName(match.discipline),
    scoreMarks(match),
    formatDay(match.playedAt, now),
    match.venue,
    match.isLeague && t('match.league'),
  );
  return (
    <Row
      title={opponent}
      value={scoreText(match)}
      subtitle={details}
      highlight={highlight}
      label={joinParts(
        opponent,
        scoreText(match),
        details,
        highlight,
        t(`match.${match.result}`),
      )}
      leading={<Ball number={RULES[match.discipline].ball} size={26} />}
      trailing={<ResultBadge result={match.result} />}
      {...touch}
    />
  );
}
