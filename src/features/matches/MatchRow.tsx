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
  /** On a rival's own page, the discipline leads instead of their name. */
  isRivalKnown?: boolean;
}

export function MatchRow({match, isRivalKnown, ...touch}: Props) {
  const now = useNow();
  const opponent = useOpponentLabel()(match);
  const discipline = disciplineName(match.discipline);
  const title = isRivalKnown ? discipline : opponent;
  const highlight = highlightText(match);
  const details = joinParts(
    !isRivalKnown && discipline,
    scoreMarks(match),
    formatDay(match.playedAt, now),
    match.venue,
    match.isLeague && t('match.league'),
  );
  return (
    <Row
      title={title}
      value={scoreText(match)}
      subtitle={details}
      highlight={highlight}
      label={joinParts(
        title,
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
