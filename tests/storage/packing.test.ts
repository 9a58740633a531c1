import fc from 'fast-check';
import omit from 'lodash/omit';
import * as v from 'valibot';
import {FORMAT_VERSION, STORED_SCHEMAS} from 'core/career/migrations';
import {DEFAULT_PREFERENCES} from 'core/preferences';
import {newRival} from 'core/rivals/opponent';
import {newEvent} from 'core/schedule/event';
import {readPage, splitPage, toChunks, writePage} from 'data/storage/pageText';
import {arbitraryOf} from '../support/arbitrary';

/** Through chunks and the disk's UTF-8. */
function roundTrip(list, page) {
  const chunks = toChunks(writePage(list, page));
  const {version, json, isIntact} = splitPage(
    chunks.map(chunk => Buffer.from(chunk).toString()).join(''),
  );
  return isIntact() && readPage(list, version, json);
}

// A match has one of a race and a handicap, and they share a place in its row.
const withOneFormat = record =>
  record.handicap ? {...record, raceTo: null} : record;

test.each(Object.entries(STORED_SCHEMAS))(
  'whatever the schema of %s allows is read back as it was written',
  (list, schema) =>
    fc.assert(
      fc.property(arbitraryOf(schema).map(withOneFormat), fields => {
        // Parsing gives each row its kind, and whatever its fields imply.
        const record = v.parse(schema, fields);
        expect(roundTrip(list, [record])).toEqual([record]);
      }),
      {seed: 2027, numRuns: 300},
    ),
);

test.each(['', 'x'])(
  'a page is cut into chunks between any two characters (%j)',
  start => {
    const page = [
      {
        ...newRival('r', 'R'),
        createdAt: 0,
        updatedAt: 0,
        notes: start + '🎱'.repeat(50_000),
      },
    ];
    expect(roundTrip('opponents', page)).toEqual(page);
  },
);

describe('a page of this version, written before a field existed, gets its default', () => {
  test('in a record', () => {
    const event = {
      ...newEvent('e', 0),
      title: 'Cup',
      createdAt: 1,
      updatedAt: 1,
    };
    const json = JSON.stringify([omit(event, 'seriesId')]);
    expect(readPage('leagueEvents', FORMAT_VERSION, json)).toEqual([event]);
  });

  test('in a match and its rows', () => {
    const json = '[["m",1,0,0,0,null,"",1,1,0,1,"",[8]]]';
    expect(readPage('matches', FORMAT_VERSION, json)).toMatchObject([
      {skillLevels: null, racks: [{highRun: 4, finish: null, points: null}]},
    ]);
  });

  test('in the preferences, at any depth', () => {
    const older = omit(DEFAULT_PREFERENCES, 'thisPhone.hasAskedToNotify');
    expect(
      readPage('preferences', FORMAT_VERSION, JSON.stringify([older])),
    ).toEqual([DEFAULT_PREFERENCES]);
  });
});
