import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {AppState, Platform} from 'react-native';
import {App} from 'app/App';
import {createLauncher} from 'app/launcher';
import {allItems} from 'core/paging';
import {openStore} from 'data/openStore';
import {Phone} from './phone';

let running = null;

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  running?.phone.disk.kill();
  running = null;
  jest.clearAllTimers();
});

/** Lets timers and promises run, as a moment between taps does. */
export const wait = (ms = 20) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the whole app on a phone, killing it first if it is running. */
export async function launch(phone = new Phone().subscribed()) {
  if (running) {
    running.phone.disk.kill();
    screen.unmount();
  }
  const launcher = createLauncher(phone.services());
  running = {phone, launcher};
  AppState.addEventListener.mockClear();
  render(<App launcher={launcher} />);
  await wait();
  await wait();
  return phone;
}

/** Launches on a subscribed phone that already holds a backup's records. */
export async function launchWith(backup, phone = new Phone().subscribed()) {
  await Promise.all([
    phone.restore(backup),
    jest.advanceTimersByTimeAsync(1000),
  ]);
  return launch(phone);
}

export async function comeToForeground() {
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('active'),
    ),
  );
  await wait();
}

/** A name that ends in "…" matches any name that starts that way. */
const named = name =>
  typeof name === 'string' && name.endsWith('…')
    ? new RegExp(`^${name.slice(0, -1).replace(/[.+?()$]/g, '\\$&')}`)
    : name;

const isControl = element => ['button', 'switch'].includes(element.props.role);

/** Visible things by accessible name; an open dialog comes last, and wins. */
export const all = name => screen.queryAllByLabelText(named(name));
export const has = name => all(name).length > 0;
export const missing = wanted => wanted.filter(name => !has(name));
export const shows = text => screen.queryAllByText(named(text)).length > 0;

function find(name, isWanted) {
  const found = all(name).filter(isWanted).pop();
  if (!found) {
    const names = screen.queryAllByLabelText(/./).map(nameOf);
    throw new Error(`No "${name}" among:\n${names.join('\n')}`);
  }
  return found;
}

const nameOf = ({props}) => props['aria-label'] ?? props.accessibilityLabel;

export const names = name => all(name).map(nameOf);
export const button = name => find(name, isControl);
export const field = name =>
  find(name, element => element.type === 'TextInput');
export const isSelected = name =>
  button(name).props.accessibilityState.selected;
export const isDisabled = name =>
  button(name).props.accessibilityState.disabled;

export const alerts = () =>
  screen.queryAllByRole('alert').map(alert =>
    alert
      .findAll(node => node.type === 'Text' && !node.props['aria-hidden'])
      .map(node => node.props.children)
      .join(' / '),
  );

export async function tap(...labels) {
  for (const label of labels) {
    fireEvent.press(button(label));
    await wait();
  }
}

/** Slowly enough that no tap is taken for a double one. */
export async function tapApart(...labels) {
  for (const label of labels) {
    await tap(label);
    await wait(400);
  }
}

export async function tab(name) {
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  fireEvent.press(screen.getAllByRole(role, {name}).pop());
  await wait();
}

/** Takes field names and their texts. */
export async function type(texts) {
  for (const [name, text] of Object.entries(texts)) {
    fireEvent.changeText(field(name), String(text));
    await wait();
  }
}

/** The props of the system's picker, which Android opens from a button. */
export function datePicker(label) {
  if (Platform.OS === 'ios') {
    return screen
      .UNSAFE_getAllByProps({accessibilityLabel: label ?? 'Date and time'})
      .shift().props;
  }
  const open = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(() => {});
  fireEvent.press(button(`${label ?? 'Date'}:…`));
  return open.mock.lastCall[0];
}

export async function pickDate(date) {
  const picker = datePicker();
  await act(async () => picker.onValueChange({}, date));
  await wait();
}

export async function newRival(name) {
  await tap('New rival');
  await type({'Rival name': name});
  fireEvent(field('Rival name'), 'submitEditing');
  await wait();
}

/** What a relaunch would find in one list, without disturbing the running app. */
export async function stored(list) {
  const copy = new Phone();
  copy.disk.values = new Map(running.phone.disk.values);
  const {store} = await openStore(copy.services());
  return allItems(store.getState().career[list]);
}
