import {readFileSync} from 'node:fs';
import {parse} from 'csv-parse/sync';
import {readCsv, sheetOf} from './harness';

const log = (...rows) => ['date,opponent,score', ...rows].join('\n');
const local = (year, month, day, hour = 12, ...rest) =>
  new Date(year, month - 1, day, hour, ...rest).getTime();

describe.each(['own-log', 'league-results'])('%s.csv reads the same', name => {
  const clean = readFileSync(`tests/samples/${name}.csv`, 'utf8');
  const [header, ...rows] = parse(clean, {relax_quotes: true});
  const cell = text =>
    /[,"]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
  const saved = (table, gap = ',', end = '\n') =>
    table.map(row => row.map(cell).join(gap)).join(end);
  const table = [header, ...rows];
  const matchesIn = text => readCsv(text, {ownName: 'ana'}).matches;

  test.each([
    ['with semicolons', saved(table, ';')],
    ['with tabs', saved(table, '\t')],
    ['with Excel’s separator line', `sep=;\n${saved(table, ';')}`],
    ['with a byte-order mark and CRLF', `\uFEFF${saved(table, ',', '\r\n')}`],
    ['with CR', saved(table, ',', '\r')],
    ['with mixed line endings', saved(table).replace('\n', '\r\n')],
    [
      'with capital headings',
      saved([header.map(text => text.toUpperCase()), ...rows]),
    ],
    [
      'with stray spaces',
      saved(table.map(row => row.map(text => ` ${text}\u00a0`))),
    ],
    [
      'with empty rows and columns',
      saved(
        table.flatMap(row => [
          ['', ...row, ''],
          ['', ''],
        ]),
      ),
    ],
    [
      'with a title and totals',
      saved([['Results, 2025'], [], ...table, [], ['Total', '5']], ';'),
    ],
    ['with the day first', clean.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3.$2.$1')],
    [
      'with the month first',
      clean.replace(/20(\d\d)-(\d\d)-(\d\d)/g, '$2/$3/$1'),
    ],
    ['newest first', saved([header, ...[...rows].reverse()])],
  ])('%s', (_way, text) => {
    expect(matchesIn(clean).length).toBeGreaterThan(2);
    expect(matchesIn(text)).toEqual(matchesIn(clean));
  });
});

test.each([
  ['2025-04-13', local(2025, 4, 13)],
  ['2025/4/13 7:05 pm', local(2025, 4, 13, 19, 5)],
  ['2025-04-13 8pm', local(2025, 4, 13, 20)],
  ['20250413', local(2025, 4, 13)],
  ['13-Apr-25', local(2025, 4, 13)],
  ['Sunday 13th April 2025', local(2025, 4, 13)],
  ['"April 13, 2025 12:10 AM"', local(2025, 4, 13, 0, 10)],
  ['13.4.98', local(1998, 4, 13)],
  ['2025-04-13T23:30:00.000Z', Date.UTC(2025, 3, 13, 23, 30)],
  ['2025-04-13 23:30:00-04:00', Date.UTC(2025, 3, 14, 3, 30)],
])('the date %s is read', (date, playedAt) =>
  expect(readCsv(log(`${date},Sam,5-3`)).matches).toMatchObject([{playedAt}]),
);

test('day and month are settled once for the file, or asked', () => {
  const {matches, questions} = readCsv(
    log('03/04/2025,Sam,5-3', '13/04/2025,Sam,5-3'),
  );
  expect(matches.map(({playedAt}) => playedAt)).toEqual([
    local(2025, 4, 3),
    local(2025, 4, 13),
  ]);
  expect(questions).not.toContain('dateOrder');
  expect(readCsv(log('03/04/2025,Sam,5-3')).questions).toContain('dateOrder');
  expect(
    readCsv(log('13/04/2025,Sam,5-3', '04/13/2025,Sam,5-3')).questions,
  ).toContain('dateOrder');
});

test.each([
  ['10-Apr,Sam,5-3', 'noYear'],
  ['2025-02-30,Sam,5-3', 'notDate'],
  ['45760,Sam,5-3', 'dateIsNumber'],
  [',Sam,5-3', 'noDate'],
  ['1825-04-13,Sam,5-3', 'dateOutOfRange'],
  ['2025-04-13,Sam,5-Mar', 'scoreIsDate'],
  ['2025-04-13,Sam,05/03/2025', 'scoreIsDate'],
  ['2025-04-13,Sam,3-3', 'level'],
  ['2025-04-13,Sam,', 'noOutcome'],
  ['2025-04-13,Sam,five', 'notScore'],
  [`2025-04-13,${'a'.repeat(61)},5-3`, 'tooLong'],
])('the row %s is left out: %s', (row, cause) =>
  expect(readCsv(log('', row))).toMatchObject({
    matches: [],
    causes: [`3 ${cause}`],
  }),
);

test.each([
  ['opponent,W/L', ['Sam,W', 'Sam,l'], ['win 1-0', 'loss 0-1']],
  ['opponent,won', ['Sam,1', 'Sam,0'], ['win 1-0', 'loss 0-1']],
  ['opponent,result', ['Sam,W 5-3', 'Sam,L 5-2'], ['win 5-3', 'loss 2-5']],
  [
    'opponent,score,result',
    ['Sam,3-6,win', 'Sam,5-2,loss'],
    ['win 3-6', 'loss 5-2'],
  ],
  ['opponent,winner', ['Sam,Ana', 'Sam,sam'], ['win 1-0', 'loss 0-1']],
  [
    'home,away,winner',
    ['Sam,Ana,away', 'Ana,Sam,Sam', 'Kit,Sam,home'],
    ['win 1-0', 'loss 0-1'],
  ],
  [
    'winner,loser,score',
    ['Ana,Sam,5-3', 'Sam,Ana,5-2'],
    ['win 5-3', 'loss 2-5'],
  ],
])('outcomes under %s', (headings, rows, expected) => {
  const text = [
    `date,${headings}`,
    ...rows.map(row => `2025-04-13,${row}`),
  ].join('\n');
  expect(
    readCsv(text, {ownName: 'Ana'}).matches.map(
      ({rivalName, result, myScore, oppScore}) =>
        `${rivalName}: ${result} ${myScore}-${oppScore}`,
    ),
  ).toEqual(expected.map(outcome => `Sam: ${outcome}`));
});

test('high pool scores are asked about, and only they become points', () => {
  const text = log('2025-04-13,Sam,31-12', '2025-04-14,Sam,5-3');
  expect(readCsv(text).questions).toContain('arePoints');
  expect(readCsv(text, {arePoints: true}).matches).toMatchObject([
    {inPoints: true},
    {inPoints: false},
  ]);
});

test('a long file loses no row or note where it is cut into slices', () => {
  const notes = Array.from(
    {length: 3000},
    (_, index) => `${index}, ${'a "b"\r\n'.repeat(index % 30)}.`,
  );
  const rows = notes.map(
    note => `2025-04-13,Sam,5-3,"${note.replace(/"/g, '""')}"\r\n`,
  );
  const {matches} = readCsv(`date,opponent,score,notes\r\n${rows.join('')}`);
  expect(matches.map(match => match.notes)).toEqual(notes);
});

test.each([
  ['empty', ' \n'],
  ['empty', log()],
  ['backup', '{\n "format": "billiards-stats-backup"}'],
  ['workbook', Buffer.from('504b0304ff00', 'hex')],
  ['notUtf8', Buffer.from(log('2025-04-13,Zoë,5-3'), 'latin1')],
  ['notUtf8', Buffer.from(log('2025-04-13,Sam,5-3'), 'utf16le')],
  ['openQuote', log('2025-04-13,"Sam,5-3', '2025-04-14,Sam,5-3')],
  ['tooManyRows', log('x\n'.repeat(100_001))],
])('a whole file is refused: %s', (code, content) =>
  expect(sheetOf(content).code).toBe(code),
);

test.each([
  ['opponent,score,high break', 'Sam,3-1,"34, 102*"', 102],
  ['opponent,score,high break', 'Sam,3-1,-', undefined],
  ['home,frames,away,frames,high break', 'Ana,3,Sam,1,88', undefined],
  ['p1,frames,p2,frames,p1 high break,p2 high break', 'Sam,1,Ana,3,88,61', 61],
])('only the player’s own run is taken from %s', (headings, row, run) => {
  const [match] = readCsv(`date,${headings}\n2025-04-13,${row}`, {
    ownName: 'Ana',
  }).matches;
  expect([match.myScore, match.totals?.highRun]).toEqual([3, run]);
});
