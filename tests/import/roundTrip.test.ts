import fc from 'fast-check';
import {guessColumns} from 'core/import/columns';
import {selectRivalNames} from 'data/career/selectors';
import {addImported, previewImport} from 'data/transfer/importThunks';
import {exportCsv, saveBackup} from 'data/transfer/thunks';
import {createOpponentLabel} from 'i18n/describeMatch';
import {makeHistory, seeded} from '../support/history';
import {withPlay} from '../support/play';
import {Phone} from '../support/phone';
import {sheetOf} from './harness';

const ignore = () => {};
const AWKWARD = [
  '=1+1',
  "'=x",
  "''+",
  ' @a ',
  '\t"q",\r\n;b\n',
  'Łukasz 丁 🎱',
  '-',
  '5-3',
];
const NAMES = ['Ghost', 'unknown opponent', '=Sam', "'Tis", 'Win', 'A, "B"'];
const NO_FORMAT = {
  raceTo: null,
  handicap: null,
  skillLevels: null,
  forfeit: false,
  inPoints: false,
};
const FORMATS = [
  {},
  {isSolo: true, opponentId: null},
  {isSolo: false, opponentId: null},
  {
    ...NO_FORMAT,
    handicap: {myTarget: 4, oppTarget: 6},
    myScore: 4,
    oppScore: 4,
    result: 'win',
  },
  {
    ...NO_FORMAT,
    handicap: {myTarget: 7, oppTarget: 3},
    myScore: 5,
    oppScore: 3,
    result: 'loss',
  },
  {...NO_FORMAT, forfeit: true, myScore: 0, oppScore: 0},
  {...NO_FORMAT, forfeit: true, myScore: 2, oppScore: 2},
];

async function exported(phone) {
  const store = await phone.openStore();
  await store.dispatch(
    exportCsv(createOpponentLabel(selectRivalNames(store.getState())), ignore),
  );
  return phone.files.shared.pop().text;
}

test('an export that is imported exports the same, also through a backup, and adds nothing twice', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({min: 1, max: 1e6}),
      fc.boolean(),
      async (seed, arePoints) => {
        const random = seeded(seed);
        const history = makeHistory({seed, matches: 40, rivals: 8});
        NAMES.forEach((name, index) => (history.opponents[index].name = name));
        history.matches = history.matches.map(match => ({
          ...withPlay(random, match),
          ...random.pick(FORMATS),
          venue: random.pick(AWKWARD),
          notes: random.pick(AWKWARD) + random.pick(AWKWARD),
        }));
        const [first, second, third] = [new Phone(), new Phone(), new Phone()];
        await first.restore(history);
        const file = await exported(first);
        const sheet = sheetOf(file);
        expect(sheet.rows).toHaveLength(40);
        const preview = previewImport(
          sheet,
          guessColumns(sheet.headings),
          {arePoints},
          ignore,
        );

        const store = await second.openStore();
        await store.dispatch(
          addImported((await store.dispatch(preview)).added),
        );
        await store.dispatch(saveBackup(ignore));
        await third.restore(second.files.shared.pop().text);
        for (const phone of [first, second, third]) {
          expect(await exported(phone)).toBe(file);
          const again = await (await phone.openStore()).dispatch(preview);
          expect(again.added).toEqual({matches: [], opponents: []});
        }
      },
    ),
    {seed: 2027, numRuns: 15},
  ));
