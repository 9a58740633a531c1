import {str as crc32} from 'crc-32';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import {chunkKeys} from 'data/storage/format';
import {splitPage, toChunks} from 'data/storage/pageText';
import {phoneWith} from './harness';

const STAMPS = ['createdAt', 'updatedAt'];
const SECOND_LACKS = {
  leagueEvents: ['opponentId', 'seriesId'],
  preferences: ['notesBreaks', 'countsPoints'],
};
const FIRST_LACKS = {
  opponents: ['mergedIds'],
  drills: ['mergedIds', ...STAMPS],
  drillSessions: STAMPS,
  leagueEvents: [...SECOND_LACKS.leagueEvents, ...STAMPS],
  preferences: [...SECOND_LACKS.preferences, 'chosenAt', 'thisPhone'],
};
const RACKS_PLACE = 12;
const WINNER_DIGIT = 2e10;

const asWrittenBy = (version, list) => record =>
  list === 'matches'
    ? record.with(
        RACKS_PLACE,
        record[RACKS_PLACE].map(code => code % WINNER_DIGIT),
      )
    : omit(record, (version === 1 ? FIRST_LACKS : SECOND_LACKS)[list]);

/** The disk on which version 1 or 2 holds a typed-in history too large to be a sample. */
export async function storedBy(version, history) {
  const {values} = (await phoneWith(history)).disk;
  const manifest = JSON.parse(values.get('manifest'));
  const older = new Map();
  const lists = mapValues(manifest.lists, (entries, list) =>
    entries.map(entry => {
      const [id, rows] = entry;
      const stored = chunkKeys(list, entry).map(key => values.get(key));
      const records = JSON.parse(splitPage(stored.join('')).json);
      const json = JSON.stringify(records.map(asWrittenBy(version, list)));
      const text = version === 1 ? json : `2 ${crc32(json, 2)} ${json}`;
      const chunks = toChunks(text);
      chunks.forEach((chunk, at) => older.set(`${list}/${id}/${at}`, chunk));
      return [id, rows, chunks.length, text.length];
    }),
  );
  const contents = {nextId: manifest.nextId, lists};
  const checksum =
    version === 1 ? undefined : crc32(JSON.stringify(contents), 2);
  return older.set(
    'manifest',
    JSON.stringify({version, checksum, ...contents}),
  );
}
