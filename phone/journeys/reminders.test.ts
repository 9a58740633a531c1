import {subscribedPhone} from './steps';

const HOUR = 3_600_000;

test('a reminder follows its event, and comes back when the phone loses it', async () => {
  const phone = await subscribedPhone();
  const {notifications} = phone.device;
  const scheduled = () => [...notifications.scheduled.values()];
  await phone.tap('Schedule', 'Add event');
  await phone.type('Opponent or team', 'The Kings Arms');
  expect(notifications.permission).toBe('unasked');
  await phone.tap('At start', 'Save');
  expect(notifications.permission).toBe('allowed');
  const [{title, at}] = scheduled();
  expect(title).toContain('The Kings Arms');

  await phone.tap(/The Kings Arms/, '1 hour before', 'Save');
  expect(scheduled()).toMatchObject([{title, at: at - HOUR}]);

  notifications.scheduled.clear();
  await phone.relaunch();
  expect(scheduled()).toMatchObject([{title, at: at - HOUR}]);

  await phone.tap('Schedule', /The Kings Arms/, 'Delete', 'Delete event');
  expect(scheduled()).toEqual([]);
});
