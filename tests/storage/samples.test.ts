import backup from '../samples/backup-v1.json';
import content from '../samples/content-v1.json';
import values from '../samples/storage-v1.json';
import {phoneHolding, phoneWith, reopened} from './harness';

// Players' phones hold these formats: mend the reader, never the samples.

beforeEach(() => jest.useFakeTimers());

test('storage of version 1 opens whole', async () => {
  expect(await reopened(phoneHolding(Object.entries(values)))).toEqual(content);
});

test('a backup of version 1 restores whole', async () => {
  expect(await reopened(await phoneWith(backup))).toEqual({
    ...content,
    leagueEvents: [{...content.leagueEvents[0], notificationId: null}],
    drafts: [],
    preferences: {countsSolo: true},
    entitlement: null,
  });
});
