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

test('a weekly league is changed and cancelled at once', async () => {
  const phone = await subscribedPhone();
  const {scheduled} = phone.device.notifications;
  await phone.tap('Schedule', 'Add event', 'Repeat weekly');
  await phone.type('Opponent or team', 'The Kings Arms');
  await phone.type('Weeks', '2');
  await phone.tap(
    'Save',
    'Home',
    'Next match…',
    'Snooker',
    'Save',
    'This and later events',
  );
  expect([...scheduled.values()]).toMatchObject(
    Array(2).fill({body: expect.stringContaining('Snooker')}),
  );
  await phone.tap('Next match…', 'Delete', 'This and later events');
  expect(scheduled.size).toBe(0);
});
