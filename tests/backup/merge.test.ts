import fc from 'fast-check';
import {mergeBackup} from 'core/backup/merge';
import {writeBackup} from 'core/backup/write';
import {EMPTY_CAREER} from 'core/career/lists';
import {saveRecord} from 'core/career/saveRecord';
import {newDrill} from 'core/drills/drill';
import {allItems} from 'core/paging';
import {DEFAULT_PREFERENCES} from 'core/preferences';
import {findByName, newRival} from 'core/rivals/opponent';
import {read, runToEnd} from '../storage/harness';
import {HISTORY_END, makeHistory, seeded} from '../support/history';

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

/** Edits, renames and adds records under a clock that jumps about. Returns the words typed. */
function use(phone, random) {
  const typed = [];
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
      typed.push(random.uuid());
      record[TEXT_FIELDS[list]] += ` ${typed.at(-1)}`;
      phone.career = saveRecord(career, list, record, now);
    }
  }
  return typed;
}

test('a restore loses no typed text, and changes nothing when repeated', () =>
  fc.assert(
    fc.property(fc.nat(1e6), seed => {
      const random = seeded(seed + 1);
      const empty = {career: EMPTY_CAREER, preferences: DEFAULT_PREFERENCES};
      const start = read(
        makeHistory({
          seed,
          matches: 3,
          rivals: 2,
          drills: 2,
          sessions: 4,
          events: 2,
        }),
      ).backup;
      const phones = [mergeBackup(empty, start), mergeBackup(empty, start)];
      const words = [[], []];
      for (let round = 0; round < 3; round++) {
        phones.forEach((phone, side) =>
          words[side].push(...use(phone, random)),
        );
        const to = random.below(2);
        const backup = backupOf(phones[1 - to]);
        const merged = mergeBackup(phones[to], backup);
        const text = JSON.stringify(merged.career);
        const inFile = JSON.stringify(backup.opponents);
        const expected = [
          ...words[to],
          ...words[1 - to].filter(word => inFile.includes(word)),
        ];
        expect([
          merged.clashes,
          expected.filter(word => !text.includes(word)),
        ]).toEqual([[], []]);
        expect(mergeBackup(merged, backup).career).toEqual(merged.career);
        phones[to] = merged;
      }
      phones.forEach(backupOf);
    }),
    {seed: 2027, numRuns: 300},
  ));
