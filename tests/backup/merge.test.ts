import fc from 'fast-check';
import {dequal} from 'dequal';
import {mergeBackup} from 'core/backup/merge';
import {writeBackup} from 'core/backup/write';
import {deleteRival, mergeRival, withEventsFollowing} from 'core/career';
import {CAREER_LISTS, EMPTY_CAREER} from 'core/career/lists';
import {readRecord} from 'core/career/migrations';
import {saveRecord} from 'core/career/saveRecord';
import {newDrill} from 'core/drills/drill';
import {allItems} from 'core/paging';
import {DEFAULT_PREFERENCES} from 'core/preferences';
import {findByName, newRival} from 'core/rivals/opponent';
import {read, runToEnd} from '../storage/harness';
import {HISTORY_END, makeHistory, seeded} from '../support/history';
import * as file from '../support/records';

const TEXT_FIELDS = {
  opponents: 'notes',
  matches: 'notes',
  drills: 'description',
};

const backupOf = phone => {
  const {backup, leftOut} = read(runToEnd(writeBackup(phone, 0))[0]);
  expect(leftOut.listed).toEqual([]);
  return backup;
};

/** Edits, renames and adds records under a clock that jumps about. */
function editTexts(phone, random) {
  for (let left = random.below(8); left > 0; left--) {
    const {career} = phone;
    const list = random.pick(Object.keys(TEXT_FIELDS));
    const name = random.pick(['Ana', 'ana', 'Bea', 'Kit']);
    const now = HISTORY_END + random.below(20);
    const isNew = list !== 'matches' && random.chance(0.4);
    const fresh =
      list === 'drills'
        ? {...newDrill(random.uuid(), []), name}
        : newRival(random.uuid(), name);
    const record = {
      ...((!isNew && random.pick(allItems(career[list]))) || fresh),
    };
    if (list !== 'matches' && random.chance(0.3)) {
      record.name = name;
    }
    const namesake =
      list === 'opponents' && findByName(career.opponents, record.name);
    if (!namesake || namesake.id === record.id) {
      record[TEXT_FIELDS[list]] += ` word:${random.below(1e6)}`;
      phone.career = saveRecord(career, list, record, now);
    }
  }
}

const EDITS = {
  matches: random =>
    random.pick([
      {venue: random.uuid()},
      {isLeague: random.chance(0.5)},
      {playedAt: HISTORY_END - random.below(9)},
      {racks: []},
      {isSolo: true, opponentId: null},
    ]),
  drills: random =>
    random.pick([{archived: random.chance(0.5)}, {maxScore: null}]),
  drillSessions: random => ({score: random.below(2)}),
  leagueEvents: random =>
    random.pick([
      {venue: random.uuid()},
      {startsAt: HISTORY_END + random.below(9)},
    ]),
};

function editFields(phone, random) {
  for (let left = random.below(6); left > 0; left--) {
    const list = random.pick(Object.keys(EDITS));
    const record = random.pick(allItems(phone.career[list]));
    phone.career = saveRecord(
      phone.career,
      list,
      {...record, ...EDITS[list](random)},
      HISTORY_END + random.below(20),
    );
  }
}

function loseRival(phone, random) {
  const [from, into] = allItems(phone.career.opponents);
  if (into && random.chance(0.3)) {
    phone.career = random.chance(0.5)
      ? deleteRival(phone.career, {id: from.id, keepMatches: true})
      : mergeRival(phone.career, {from, into, now: HISTORY_END});
  }
}

const EMPTY = {career: EMPTY_CAREER, preferences: DEFAULT_PREFERENCES};
const phoneWith = content => mergeBackup(EMPTY, read(content).backup);

/** Two phones are used apart, and one restores the other's backup, three times over. */
const forEachRestore = check =>
  fc.assert(
    fc.property(fc.nat(1e6), seed => {
      const random = seeded(seed + 1);
      const sizes = {matches: 3, rivals: 3, drills: 2, sessions: 4, events: 2};
      const phones = [0, 1].map(() => phoneWith(makeHistory({seed, ...sizes})));
      for (let round = 0; round < 3; round++) {
        for (const phone of phones) {
          for (const change of [editTexts, editFields, loseRival]) {
            const before = phone.career;
            change(phone, random);
            phone.career = withEventsFollowing(before, phone.career);
          }
        }
        const to = random.below(2);
        const backup = backupOf(phones[1 - to]);
        const merged = mergeBackup(phones[to], backup);
        check(phones[to], backup, merged);
        phones[to] = merged;
      }
      phones.forEach(backupOf);
    }),
    {seed: 2027, numRuns: 150},
  );

test('a restore loses no typed text, and changes nothing when repeated', () =>
  forEachRestore((own, backup, merged) => {
    const text = JSON.stringify(merged.career);
    const typed =
      JSON.stringify([own.career, backup]).match(/word:[\w-]+/g) ?? [];
    expect(typed.filter(word => !text.includes(word))).toEqual([]);
    expect(mergeBackup(merged, backup).career).toEqual(merged.career);
  }));

test('each field that ends up unlike either copy was listed, with that copy’s value', () => {
  const unseen = /^(id|createdAt|updatedAt|mergedIds|sortOrder|drillId)$/;
  let checked = 0;
  forEachRestore((own, backup, {career, differences}) => {
    const survivor = (list, id) =>
      allItems(career[list]).find(
        record => record.id === id || record.mergedIds?.includes(id),
      );
    // A link, and the title that names it, follow the rival, whose own change is listed.
    const followsRival = (field, copy, kept) =>
      ['opponentId', 'title'].includes(field) &&
      survivor('opponents', copy.opponentId)?.id === kept.opponentId;
    for (const list of CAREER_LISTS) {
      for (const copy of [...allItems(own.career[list]), ...backup[list]]) {
        const kept = survivor(list, copy.id);
        const listed = differences.filter(
          found => found.list === list && survivor(list, found.own.id) === kept,
        );
        const changed = Object.keys(copy).filter(
          field =>
            !unseen.test(field) &&
            !dequal(copy[field], kept[field]) &&
            !followsRival(field, copy, kept) &&
            !(
              list === 'leagueEvents' &&
              field === 'opponentId' &&
              copy.opponentId === null
            ),
        );
        checked += changed.length;
        const isListed = field =>
          listed.some(
            found =>
              found.fields.includes(field) &&
              [found.own, found.incoming].some(
                shown =>
                  dequal(shown[field], copy[field]) ||
                  followsRival(field, copy, shown),
              ),
          );
        expect([list, changed.filter(field => !isListed(field))]).toEqual([
          list,
          [],
        ]);
      }
    }
  });
  expect(checked).toBeGreaterThan(1000);
});

test.each(['own', 'incoming'])(
  'taking the %s copy of everything leaves a sound history',
  copy =>
    forEachRestore((own, backup, {differences}) => {
      const choices = Object.fromEntries(
        differences.map(({key}) => [key, copy]),
      );
      const {opponents} = backupOf(mergeBackup(own, backup, choices));
      const names = opponents.map(({name}) => name.toLowerCase());
      expect(names).toEqual([...new Set(names)]);
    }),
);

test('10,000 rivals of one name become one, who has all their matches', () => {
  const ids = Array.from({length: 10_000}, (_, index) => `sam-${index}`);
  const {career} = phoneWith(
    file.backup({
      opponents: ids.map(id => file.rival('Sam', {id})),
      matches: [
        file.match('win', file.at(2026, 1, 1), {opponentId: ids[9999]}),
      ],
    }),
  );
  expect(allItems(career.opponents).map(({mergedIds}) => mergedIds)).toEqual([
    ids.slice(1),
  ]);
  expect(career.matches[0][0].opponentId).toBe(ids[0]);
});

test('a rival merged twice over stays merged through an old backup', () => {
  const old = file.backup({
    opponents: ['A', 'B', 'C'].map(name => file.rival(name)),
    matches: [file.match('win', file.at(2026, 1, 1), {opponentId: 'A'})],
  });
  const phone = phoneWith(old);
  for (let merges = 0; merges < 2; merges++) {
    const [from, into] = allItems(phone.career.opponents);
    phone.career = mergeRival(phone.career, {from, into, now: HISTORY_END});
  }
  expect(mergeBackup(phone, read(old).backup).career).toEqual(phone.career);
});

test('a version 1 choice to leave solo out counts as chosen, and so reaches a new phone', () => {
  const {output} = readRecord('preferences', {countsSolo: false}, 1);
  const backup = backupOf({...EMPTY, preferences: output});
  expect(mergeBackup(EMPTY, backup).preferences.countsSolo).toBe(false);
});
