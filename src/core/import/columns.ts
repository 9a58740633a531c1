import omit from 'lodash/omit';
import {searchKey} from 'core/input/text';

/** A heading or a fixed word, whatever its case, spaces and punctuation. */
export const wordKey = (text: string) =>
  searchKey(text).replace(/[^a-z\d]/g, '');

const COUNT = '(score|racks|frames|games|points)';
const HIGH_RUN = '(high(est)?|best)(run|break)';

// In a league's sheet, `player` and `myScore` are the side that is named first.
const HEADINGS = {
  date: '(match|game|fixture)?date(time|played)?|played(at|on)?|when|timestamp',
  time: '(start)?time',
  opponent:
    '(opponent|opp|rival|(away|losing)(player)?|player[2b]|p2|loser)(name)?|vs?|versus|against',
  player: '(home(player)?|player[1a]?|p1)(name)?|name',
  myScore: `(my|your|home(player)?|player[1a]?|p1|winner)${COUNT}|${COUNT}(won|for|[1a]|home)|me|for`,
  oppScore: `(opp|opponents?|their|away(player)?|player[2b]|p2|loser)${COUNT}|${COUNT}(lost|against|[2b]|away)|them|against`,
  score: '(final|match)?score',
  result: 'result|outcome|win(ner)?|won|w(in|on)?(or)?l(oss|ost|ose)?',
  discipline: 'discipline|game(type)?',
  venue: 'venue|location|place|hall|club|where',
  raceTo: 'race(to)?',
  league: '(is)?league',
  highRun: `(my|home|player[1a]|p1)?${HIGH_RUN}`,
  secondHighRun: `(away|player[2b]|p2)${HIGH_RUN}`,
  breakAndRuns: 'break(and|n)?runs?|bn?rs?',
  safetiesAttempted: 'safetiesattempted',
  safetiesSuccessful: 'safetiessuccessful',
  fouls: 'fouls',
  notes: 'notes?|comments?|remarks?',
};

export type Role = keyof typeof HEADINGS;
export const ROLES = Object.keys(HEADINGS) as Role[];

/** Which column holds what. */
export type Columns = Partial<Record<Role, number>>;

export function guessColumns(headings: string[]): Columns {
  const keys = headings.map(wordKey);
  const columns: Columns = {};
  const counts = keys.flatMap((key, index) =>
    new RegExp(`^${COUNT}$`).test(key) ? index : [],
  );
  const [first = 0, second = 0] = counts;
  // As in "Home, Frames, Away, Frames".
  if (counts.length === 2 && keys[first] === keys[second]) {
    [keys[first], keys[second]] = ['myscore', 'oppscore'];
  }
  for (const role of ROLES) {
    const heading = new RegExp(`^(${HEADINGS[role]})$`);
    const index = keys.findIndex(key => heading.test(key));
    if (index >= 0) {
      columns[role] = index;
      keys[index] = '';
    }
  }
  const {player, ...rest} = columns;
  if (player === undefined) {
    return columns;
  }
  if (!('opponent' in rest)) {
    // A lone column of names holds the opponents.
    return {...rest, opponent: player};
  }
  // One column of runs for two players does not say whose they are.
  return omit(
    columns,
    'breakAndRuns',
    'fouls',
    'secondHighRun' in rest ? [] : 'highRun',
  );
}

export const roleOf = (columns: Columns, index: number) =>
  ROLES.find(role => columns[role] === index);

export function withRole(columns: Columns, index: number, role: Role | null) {
  const others = Object.entries(columns).filter(([, held]) => held !== index);
  return Object.fromEntries(
    role ? [...others, [role, index]] : others,
  ) as Columns;
}

/** What a match cannot do without. */
export function missingColumns(columns: Columns) {
  const has = (...roles: Role[]) => roles.every(role => role in columns);
  const found = {
    date: has('date'),
    opponent: has('opponent'),
    outcome: has('myScore', 'oppScore') || has('score') || has('result'),
  };
  return (['date', 'opponent', 'outcome'] as const).filter(
    need => !found[need],
  );
}
