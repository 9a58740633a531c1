import {readFileSync} from 'node:fs';
import {saveBackup} from 'data/transfer/thunks';
import {
  contentOf,
  drive,
  finish,
  phoneHolding,
  phoneWith,
  reopened,
  strayKeys,
} from './harness';

// Players' phones hold these formats: mend the reader, never the samples.
// The "played" ones were made through the screens of their release.

beforeEach(() => jest.useFakeTimers());

const sample = name =>
  JSON.parse(readFileSync(`tests/samples/${name}.json`, 'utf8'));
const holding = name => phoneHolding(Object.entries(sample(name)));
const versionOn = ({disk}) => JSON.parse(disk.values.get('manifest')).version;

/** Version 2 works these two out instead of storing them. */
const withoutDerived = content =>
  JSON.parse(JSON.stringify(content), (key, value) =>
    ['isRunImplied', 'racksFollowScore'].includes(key) ? undefined : value,
  );

const CONTENTS = {
  1: withoutDerived(sample('content-v1')),
  2: sample('content-v2'),
};

describe.each([1, 2])('version %i', version => {
  const content = CONTENTS[version];

  test('storage opens whole, and again once it is rewritten', async () => {
    const phone = holding(`storage-v${version}`);
    const opened = contentOf(await finish(phone.openStore()));
    expect(opened).toMatchObject(content);
    expect([versionOn(phone), strayKeys(phone)]).toEqual([2, []]);
    expect(await reopened(phone)).toEqual(opened);
  });

  test('a backup restores whole', async () => {
    expect(
      await reopened(await phoneWith(sample(`backup-v${version}`))),
    ).toMatchObject({
      ...content,
      leagueEvents: [{...content.leagueEvents[0], notificationId: null}],
      drafts: [],
      preferences: version === 1 ? {countsSolo: true} : content.preferences,
      entitlement: null,
    });
  });
});

test('a history played in version 1 gives the backup that it gave then', async () => {
  const phone = holding('storage-v1-played');
  const store = await finish(phone.openStore());
  await finish(store.dispatch(saveBackup(() => {})));
  const saved = JSON.parse(phone.files.shared[0].text);
  expect(saved).toMatchObject({
    ...sample('backup-v1-played'),
    version: 2,
    exportedAt: saved.exportedAt,
    preferences: {countsSolo: false},
  });
  expect(contentOf(store).drafts).toMatchObject([
    {discipline: 'ten_ball', racks: [{highRun: '10'}, {}, {}], rowsHeldAt: 4},
    {myScore: '1', oppScore: '5', venue: 'Café Carom'},
  ]);
});

test.each(['beforeCall', 'afterCall'])(
  'a kill at each %s of the migration leaves one version or the other',
  async hook => {
    const whole = await reopened(holding('storage-v1-played'));
    const versions = new Set();
    for (let call = 1, wasKilled = true; wasKilled; call++) {
      const phone = holding('storage-v1-played');
      const {disk} = phone;
      disk[hook] = () => disk.calls.length === call && disk.kill();
      await drive(phone.openStore(), disk);
      wasKilled = disk.connection === null;
      versions.add(versionOn(phone));
      expect(await reopened(phone)).toEqual(whole);
    }
    expect([...versions]).toEqual([1, 2]);
  },
);

test('a drill that version 1 made up after damage yields to a backup', async () => {
  const phone = holding('storage-v1');
  const [drill] = CONTENTS[1].drills;
  phone.disk.values.set(
    'drills/2/0',
    JSON.stringify([
      {...drill, name: 'Lost', standInName: 'Lost', description: ''},
    ]),
  );
  const manifest = JSON.parse(phone.disk.values.get('manifest'));
  manifest.lists.drills[0][3] = phone.disk.values.get('drills/2/0').length;
  phone.disk.values.set('manifest', JSON.stringify(manifest));
  await finish(phone.restore(sample('backup-v1')));
  expect((await reopened(phone)).drills).toMatchObject([drill]);
});
