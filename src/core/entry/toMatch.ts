import {dequal} from 'dequal';
import mapValues from 'lodash/mapValues';
import type {Unstamped} from 'core/fields';
import type {Match} from 'core/matches/match';
import {toRow} from 'core/matches/rows';
import {toEntry} from './fromMatch';
import type {MatchEntry} from './matchEntry';
import {checkEntry, factsOf, resultOf} from './readEntry';

/** What an entry says. The career gives it its ids and stamps. */
export type MatchContent = Omit<Unstamped<Match>, 'id' | 'opponentId'>;

function contentOf(entry: MatchEntry) {
  const facts = factsOf(entry);
  return {
    ...facts,
    result: resultOf(entry),
    isLeague: entry.isLeague,
    racks: facts.racks.map(row => toRow(row.kind, row)),
  };
}

/** What the player did not change stays as it is stored, even where the form would write it another way. */
const changesTo = <Shape extends object>(
  saved: NoInfer<Shape>,
  opened: NoInfer<Record<keyof Shape, unknown>>,
  edited: Shape,
) =>
  mapValues(edited, (value, name) => {
    const field = name as keyof Shape;
    return dequal(value, opened[field]) ? saved[field] : value;
  }) as Shape;

function editOf(saved: Match, edited: MatchContent): MatchContent {
  const opened = contentOf(toEntry(saved, ''));
  const isSame = (field: keyof MatchContent) =>
    dequal(edited[field], opened[field]);
  return {
    ...changesTo(saved, opened, edited),
    ...(!(isSame('handicap') && isSame('discipline')) && {
      skillLevels: edited.skillLevels,
    }),
    ...(!isSame('racks') && {
      totals: null,
      racks: edited.racks.map((row, index) => {
        const [stored, shown] = [saved.racks[index], opened.racks[index]];
        return shown && stored?.kind === row.kind
          ? changesTo(stored, shown, row)
          : row;
      }),
    }),
  };
}

/** `saved` is the match that the entry is an edit of. */
export function toMatch(entry: MatchEntry, saved?: Match): MatchContent {
  const {discipline, result, ...rest} = contentOf(entry);
  if (!discipline || !result || Object.keys(checkEntry(entry)).length > 0) {
    throw new Error('Only a valid entry becomes a match');
  }
  const content = {...rest, discipline, result};
  return saved ? editOf(saved, content) : content;
}
