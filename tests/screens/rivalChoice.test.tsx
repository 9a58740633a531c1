import {
  has,
  launchWith,
  missing,
  names,
  shows,
  tab,
  tap,
  type,
} from '../support/app';
import {at, backup, match, rival} from '../support/records';

const against = (...ids) =>
  backup({
    opponents: [...new Set(ids)].map(id =>
      rival(id, {notes: 'Weak on\nlong pots'}),
    ),
    matches: ids.map((opponentId, day) =>
      match('win', at(2026, 12, day + 1), {opponentId, oppScore: 4}),
    ),
  });

test('the form offers a regular beside the last rival, and scouts the one picked', async () => {
  await launchWith(against('Reg', 'Reg', 'Reg', ...'ABCDEFG'));
  await tap('Log match');
  expect(names(/^(Reg|[A-G])$/)).toEqual(['G', 'Reg', 'F', 'E', 'D']);
  await tap('Reg');
  expect(shows('Head-to-head 3-0 · Weak on long pots')).toBe(true);
});

test('a search puts the very name first, and looks past apostrophes and hyphens', async () => {
  await launchWith(
    against('Sam', 'Samuel', 'Sam Jones', "O'Neil", 'Jo O’Neill', 'Lee-Smith'),
  );
  await tab('Rivals');
  const found = [];
  for (const query of ['sam', 'oneil', 'o’neil', 'leesmith', 'lee smith']) {
    await type({'Search rivals': query});
    found.push(names(/1-0/).map(name => name.split(',')[0]));
  }
  expect(found.map(list => list.length)).toEqual([3, 2, 2, 1, 1]);
  await tap('Lee-Smith…');
  expect(missing(['Racks won: 56%…', 'Deciders: 1–0'])).toEqual([]);
  await tap('Log match', 'Search rivals');
  await type({'Search rivals': 'sam'});
  expect([names(/^Sam/).slice(-3), has('Add “sam”…')]).toEqual([
    ['Sam', 'Sam Jones', 'Samuel'],
    false,
  ]);
});
