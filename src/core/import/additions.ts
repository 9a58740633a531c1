import {str as checksum} from 'crc-32';
import {deleteMatches} from 'core/career';
import type {Career} from 'core/career/lists';
import {creationTime} from 'core/career/saveRecord';
import type {MatchContent} from 'core/entry/toMatch';
import {nameKey} from 'core/input/text';
import {inPlayOrder, type Match} from 'core/matches/match';
import {remembering} from 'core/memo';
import {
  allItems,
  byId,
  paginate,
  revise,
  type Identified,
  type Order,
  type Paged,
} from 'core/paging';
import type {Progressing} from 'core/progress';
import {keyOfRival, newRival, type Opponent} from 'core/rivals/opponent';
import {DAY, localTime, MINUTE} from 'core/time';
import type {ReadMatch} from './readRow';
import {ROWS_PER_STEP} from './readRows';

export interface Additions {
  matches: Match[];
  opponents: Opponent[];
}

const contentKey = (match: MatchContent, rivalKey: string, hasTime: boolean) =>
  `${Math.floor(localTime(match.playedAt) / (hasTime ? MINUTE : DAY))}/${match.discipline}/${match.myScore}/${match.oppScore}/${match.result}/${match.isSolo}/${rivalKey}`;

function counter() {
  const counts = new Map<string, number>();
  return (key: string, step: number) => {
    const count = (counts.get(key) ?? 0) + step;
    counts.set(key, count);
    return count;
  };
}

/**
 * The matches that the file holds more often than the phone. A row's id follows from its
 * content, so it is also known after its match is edited or its rival renamed.
 */
export function* findAdditions(
  career: Career,
  read: ReadMatch[],
  now: number,
  newId: () => string,
): Progressing<Additions> {
  const rivals = allItems(career.opponents);
  const rivalKeys = new Map<string | null, string>(
    rivals.map(rival => [rival.id, keyOfRival(rival)]),
  );
  const rivalIds = new Map(rivals.map(rival => [keyOfRival(rival), rival.id]));
  const keyOf = remembering((name: string) => nameKey(name));
  const own = allItems(career.matches);
  let done = 0;
  const isStepEnd = () => ++done % ROWS_PER_STEP === 0;
  const share = () => done / (2 * read.length + own.length);

  const inFile = counter();
  const unseen = new Map<string, {row: ReadMatch; key: string}>();
  for (const row of read) {
    const key = contentKey(row.content, keyOf(row.rivalName), row.hasTime);
    const id = `${row.content.playedAt / 1000}.${checksum(key)}.${inFile(key, 1)}`;
    unseen.set(id, {row, key});
    if (isStepEnd()) {
      yield share();
    }
  }
  const onPhone = counter();
  for (const match of own) {
    const imported = unseen.get(match.id);
    if (imported) {
      unseen.delete(match.id);
      // New rows follow a rival who was renamed or merged since.
      const rivalKey = keyOf(imported.row.rivalName);
      if (
        rivalKey !== '' &&
        match.opponentId !== null &&
        !rivalIds.has(rivalKey)
      ) {
        rivalIds.set(rivalKey, match.opponentId);
      }
    } else {
      const rivalKey = rivalKeys.get(match.opponentId) ?? '';
      onPhone(contentKey(match, rivalKey, true), 1);
      onPhone(contentKey(match, rivalKey, false), 1);
    }
    if (isStepEnd()) {
      yield share();
    }
  }

  const added: Additions = {matches: [], opponents: []};
  const first = creationTime(career, now);
  for (const [id, {row, key}] of unseen) {
    if (onPhone(key, -1) < 0) {
      // Matches at one time stay in the file's order.
      const createdAt = first + added.matches.length;
      const rivalKey = keyOf(row.rivalName);
      if (rivalKey !== '' && !rivalIds.has(rivalKey)) {
        const rival = newRival(newId(), row.rivalName);
        rivalIds.set(rivalKey, rival.id);
        added.opponents.push({...rival, createdAt, updatedAt: createdAt});
      }
      const opponentId = rivalIds.get(rivalKey) ?? null;
      added.matches.push({
        ...row.content,
        id,
        opponentId,
        createdAt,
        updatedAt: createdAt,
      });
    }
    if (isStepEnd()) {
      yield share();
    }
  }
  return added;
}

/** Adding twice adds once. */
function withRecords<Item extends Identified>(
  pages: Paged<Item>,
  added: Item[],
  order: Order<Item>,
) {
  const own = allItems(pages);
  const ids = new Set(own.map(({id}) => id));
  return paginate(own.concat(added.filter(({id}) => !ids.has(id))).sort(order));
}

export const withAdditions = (career: Career, added: Additions): Career => ({
  ...career,
  opponents: withRecords(career.opponents, added.opponents, byId),
  matches: withRecords(career.matches, added.matches, inPlayOrder),
});

export function withoutAdditions(career: Career, added: Additions): Career {
  const ids = new Set([...added.matches, ...added.opponents].map(({id}) => id));
  return {
    ...deleteMatches(career, ({id}) => ids.has(id)),
    opponents: revise(career.opponents, rival =>
      ids.has(rival.id) ? null : rival,
    ),
  };
}
