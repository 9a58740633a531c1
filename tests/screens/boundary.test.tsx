import {rankRivals} from 'core/stats/standings';
import {has, launch, shows, tab, tap} from '../support/app';

jest.mock('core/stats/standings', () => ({rankRivals: jest.fn()}));

test('a fault in one scene leaves the others working, and can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  rankRivals.mockImplementation(() => {
    throw new Error('Broken');
  });
  await launch();
  await tab('Rivals');
  expect(shows('This screen ran into a problem')).toBe(true);
  await tab('Home');
  expect(has('Log match')).toBe(true);
  await tab('Rivals');
  rankRivals.mockReturnValue([]);
  await tap('Try again');
  expect(shows('No rivals yet')).toBe(true);
});
