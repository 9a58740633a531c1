import fc from 'fast-check';
import {STORED_SCHEMAS} from 'core/career/migrations';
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
      fc.property(arbitraryOf(schema).map(withOneFormat), record => {
        expect(roundTrip(list, [record])).toEqual([record]);
      }),
      {seed: 2027, numRuns: 300},
    ),
);

test.each(['', 'x'])(
  'a page is cut into chunks between any two characters (%j)',
  start => {
    const page = [{id: 'r', notes: start + '🎱'.repeat(50_000)}];
    expect(roundTrip('opponents', page)).toEqual(page);
  },
);
