import {deleteAllData} from 'data/deleteAllData';
import {reconcileReminders} from 'data/schedule/thunks';
import {contentOf, finish} from '../storage/harness';
import {never} from '../support/disk';
import {Phone} from '../support/phone';
import {at, backup, event} from '../support/records';

let reminders;
let store;

beforeEach(async () => {
  jest.useFakeTimers();
  const phone = new Phone();
  const leagueEvents = Array.from({length: 45}, (_, index) =>
    event(`Night ${index}`, at(2027, 1, 7 + index, 19)),
  );
  store = await finish(phone.restore(backup({leagueEvents})));
  reminders = phone.reminders;
  await reminders.requestAccess();
});

/** The scheduler serves one call at a time, and takes this long over each. */
function slowDown(ms) {
  let queue = Promise.resolve();
  for (const method of ['schedule', 'cancel']) {
    const call = reminders[method].bind(reminders);
    reminders[method] = argument =>
      (queue = queue
        .then(() => new Promise(resolve => setTimeout(resolve, ms)))
        .then(() => call(argument)));
  }
}

const state = () => ({
  pending: reminders.pending.size,
  linked: contentOf(store).leagueEvents.filter(
    ({notificationId}) => notificationId,
  ).length,
  fault: store.getState().device.reminderFault,
});

test('each of 45 slow calls gets its own time, to set and to cancel', async () => {
  slowDown(3000);
  await finish(store.dispatch(reconcileReminders()));
  expect(state()).toEqual({pending: 45, linked: 45, fault: null});
  expect(await finish(store.dispatch(deleteAllData()))).toEqual([]);
  expect(state()).toEqual({pending: 0, linked: 0, fault: null});
});

test('calls that hang or are refused now and then cost only their own reminders', async () => {
  jest
    .spyOn(reminders, 'schedule')
    .mockImplementationOnce(never)
    .mockRejectedValueOnce(new Error('Refused'))
    .mockRejectedValueOnce(new Error('Refused'))
    .mockImplementationOnce(never);
  await finish(store.dispatch(reconcileReminders()));
  expect(state()).toEqual({pending: 41, linked: 41, fault: 'notSet'});
});

test('a scheduler that has stopped answering is given up on within 8 seconds', async () => {
  reminders.schedule = never;
  store.dispatch(reconcileReminders());
  await jest.advanceTimersByTimeAsync(8000);
  expect(state()).toEqual({pending: 0, linked: 0, fault: 'notSet'});
});

test('events deleted while they wait their turn get no reminder', async () => {
  slowDown(1000);
  store.dispatch(reconcileReminders());
  await jest.advanceTimersByTimeAsync(500);
  await finish(store.dispatch(deleteAllData()));
  expect(reminders.calls).toEqual([
    'create event-Night 0',
    'cancel event-Night 0',
  ]);
});
