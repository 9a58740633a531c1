/** @jest-environment ./tests/support/zonedEnvironment.js */
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import {readFileSync} from 'node:fs';
import {undo} from 'core/draft/reducer';
import {formatOf} from 'core/entry/format';
import {PLAY_FIELDS} from 'core/entry/rowEntry';
import {boardOf} from 'core/scoreboard/board';
import {selectRivalNames} from 'data/career/selectors';
import {saveMatch} from 'data/career/thunks';
import {exportCsv} from 'data/transfer/thunks';
import {createOpponentLabel} from 'i18n/describeMatch';
import {
  backupOf,
  contentOf,
  drive,
  finish,
  pageVersions,
  phoneHolding,
  phoneWith,
  played,
  reopened,
  strayKeys,
} from './harness';

// Players' phones hold these formats: mend the reader, never the samples.
// The "played" ones were made by their release, with its CSV and what it saved of each draft.

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.setTimeZone('UTC');
});

const sampleText = name => readFileSync(`tests/samples/${name}`, 'utf8');
const sample = name => JSON.parse(sampleText(`${name}.json`));
const holding = name => phoneHolding(Object.entries(sample(name)));
const versionOn = ({disk}) => JSON.parse(disk.values.get('manifest')).version;

const CONTENTS = {
  1: {...sample('content-v1'), drafts: [{id: 'm8', eventId: 'e1'}]},
  2: {...sample('content-v2'), drafts: [{id: 'm8', eventId: null}]},
  3: sample('content-v3'),
};

describe.each([1, 2, 3])('version %i', version => {
  const content = CONTENTS[version];

  test('storage opens whole, and again once it is rewritten', async () => {
    const phone = holding(`storage-v${version}`);
    const opened = contentOf(await finish(phone.openStore()));
    expect(opened).toMatchObject(content);
    expect([pageVersions(phone), strayKeys(phone)]).toEqual([[3], []]);
    expect(await reopened(phone)).toEqual(opened);
  });

  test('a backup restores whole', async () => {
    expect(
      await reopened(await phoneWith(sample(`backup-v${version}`))),
    ).toMatchObject({
      ...content,
      leagueEvents: content.leagueEvents.map(event => ({
        ...event,
        notificationId: null,
      })),
      drafts: [],
      preferences:
        version === 1
          ? {countsSolo: true}
          : omit(content.preferences, 'thisPhone'),
      entitlement: null,
    });
  });
});

test.each([
  [1, {highRun: '', claims: [{by: 'me', finish: 'breakAndRun'}]}],
  [2, {claims: [{by: 'me', finish: null}]}],
])(
  'a draft of version %i keeps what was typed, right or wrong',
  async (version, row) => {
    const [old] = sample(`content-v${version}`).drafts;
    const [{entry}] = (await reopened(holding(`storage-v${version}`))).drafts;
    expect(entry).toMatchObject({
      ...pick(old, 'discipline', 'opponent', 'firstBreaker', 'playedAt'),
      ...pick(old, 'venue', 'isLeague', 'notes'),
      typedScore: pick(old, 'myScore', 'oppScore'),
      namedResults: {noRace: old.namedResult},
      rows: [{...pick(old.racks[0], PLAY_FIELDS), ...row}],
    });
    expect(formatOf(entry)).toMatchObject({
      ...pick(old, 'raceTo', 'breakOrder'),
      kind: old.format,
      targets: pick(old, 'myTarget', 'oppTarget'),
    });
  },
);

describe.each([1, 2])('a history played in version %i', version => {
  const file = sample(`backup-v${version}-played`);

  test('gives the backup that it gave then', async () => {
    const saved = await backupOf(holding(`storage-v${version}-played`));
    expect(saved).toMatchObject({
      preferences: {countsSolo: false},
      ...file,
      version: 3,
      exportedAt: saved.exportedAt,
    });
  });

  test.each([
    ['storage', () => holding(`storage-v${version}-played`)],
    ['backup', () => phoneWith(file)],
  ])('gives the CSV that it gave then, from its %s', async (_source, make) => {
    const phone = await make();
    const store = await finish(phone.openStore());
    const label = createOpponentLabel(selectRivalNames(store.getState()));
    await finish(store.dispatch(exportCsv(label, () => {})));
    expect(phone.files.shared[0].text).toBe(
      sampleText(`matches-v${version}-played.csv`),
    );
  });
});

const WON = {kind: 'giveRow', side: 'me'};
const scored = amount => ({kind: 'addPoints', side: 'me', amount});
/** The play with which the release finished each half-scored draft. */
const ENDINGS = {
  pool: [WON, WON],
  joined: [WON, WON],
  points: [scored(6), WON, scored(8)],
  snooker: [WON],
  straight: [
    {kind: 'firstBreaker', side: 'me'},
    {kind: 'ballsLeft', amount: 2},
  ],
  solo: [WON],
};

/** Where today's rules save something else. */
const TODAY = {
  // The board asks who is at the table.
  straight: () => ({breaks: {first: 'me'}}),
  // Blank rows after the last rack of this 1–5 are not stored.
  'fc079885-0a70-4a62-a520-f03f0aab8056': ({racks}) => ({
    racks: racks.slice(0, 6),
  }),
};

const draftsOf = version =>
  Object.entries(sample(`drafts-v${version}-played`)).map(([id, then]) => ({
    version,
    id,
    ...then,
  }));

/** From the second launch, so that the draft has also been stored as today's. */
async function openedDraft(version, id) {
  const phone = holding(`storage-v${version}-played`);
  await finish(phone.openStore());
  const store = await finish(phone.openStore());
  return {store, draft: contentOf(store).drafts.find(own => own.id === id)};
}

test.each([1, 2].flatMap(draftsOf))(
  'draft $id of version $version saves the match that it saved then',
  async ({version, id, saved}) => {
    const {store, draft} = await openedDraft(version, id);
    await finish(
      store.dispatch(saveMatch(played(draft, ...(ENDINGS[id] ?? [])))),
    );
    expect(
      contentOf(store).matches.filter(match => match.id === id),
    ).toMatchObject([{...saved, ...TODAY[id]?.(saved)}]);
  },
);

test.each(draftsOf(2).filter(({board}) => board))(
  'live draft $id of version 2 opens at its score, row and breaker',
  async ({id, board}) => {
    const {draft} = await openedDraft(2, id);
    expect([draft.view, boardOf(draft.entry)]).toMatchObject([
      'scoreboard',
      board,
    ]);
  },
);

test.each([
  ['pool', ['2–1 in 4', '1–1 in 3', '1–0 in 2', '0–0 in 1']],
  ['joined', ['2–2 in 5', '2–1 in 4']],
  ['points', ['17–7 in 2', '7–7 in 1']],
  ['snooker', ['1–1 in 3', '1–0 in 2', '0–0 in 1']],
  ['solo', ['1–1 in 3', '1–0 in 2', '0–0 in 1']],
])(
  'Undo takes back the racks of version 2’s %s draft',
  async (id, expected) => {
    let {draft} = await openedDraft(2, id);
    const boards = [];
    while (draft.undo.length > 0) {
      draft = undo(draft);
      const {score, index} = boardOf(draft.entry);
      boards.push(`${score.myScore}–${score.oppScore} in ${index + 1}`);
    }
    expect(boards).toEqual(expected);
  },
);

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
    expect([...versions]).toEqual([1, 3]);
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
