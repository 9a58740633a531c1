import type {MatchEntry} from 'core/entry/matchEntry';
import {scoreOf} from 'core/entry/score';
import {formatDateTime} from './dates';
import {disciplineName, joinParts, scoreText} from './describeMatch';

export function describeDraft(draft: MatchEntry) {
  const score = scoreOf(draft);
  return joinParts(
    draft.discipline && disciplineName(draft.discipline),
    draft.opponent?.kind === 'rival' && draft.opponent.name,
    score && scoreText(score),
    formatDateTime(draft.playedAt),
  );
}
