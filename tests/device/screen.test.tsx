import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  NativeModules,
  Platform,
  TextInput,
} from 'react-native';
import {datePicker, field, has, launch, shows, tap, wait} from '../support/app';
import {Phone} from '../support/phone';

const isIos = Platform.OS === 'ios';

test('the back swipe is off while a form has changes', async () => {
  await launch();
  const option = () =>
    screen.UNSAFE_root.findAll(
      node => node.props.descriptor?.route.name === 'MatchForm',
    )[0].props.descriptor.options.gestureEnabled;
  await tap('Log match');
  expect(option()).toBeUndefined();
  await tap('League');
  expect(option()).toBe(false);
  await tap('League');
  expect(option()).toBe(true);
});

test('a numeral takes no touch until JavaScript has given it the focus', async () => {
  await launch();
  await tap('Log match');
  const wrapper = () => {
    let node = field('My score').parent;
    while (node.type !== 'View') {
      node = node.parent;
    }
    return node;
  };
  expect([
    wrapper().props.pointerEvents,
    field('My score').props.selectTextOnFocus,
  ]).toEqual(['box-only', true]);
  TextInput.prototype.focus.mockClear();
  fireEvent.press(wrapper());
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  fireEvent(field('My score'), 'focus');
  expect(wrapper().props.pointerEvents).toBe('auto');
});

test('tabs have a role that the platform speaks, and give way to the keyboard', async () => {
  await launch();
  expect(screen.getByLabelText('Rivals').props.role).toBe(
    isIos ? 'button' : 'tab',
  );
  const keyboard = async event => {
    await act(async () =>
      DeviceEventEmitter.emit(`keyboard${isIos ? 'Will' : 'Did'}${event}`, {
        endCoordinates: {screenY: 500, height: 300},
      }),
    );
    return has('Rivals');
  };
  expect([await keyboard('Show'), await keyboard('Hide')]).toEqual([
    false,
    true,
  ]);
});

test('a screen reader escapes from a sheet and a dialog', async () => {
  await launch();
  await tap('Log match', 'Solo', 'Search rivals');
  fireEvent(screen.getByLabelText('Close'), 'accessibilityEscape');
  await tap('Cancel');
  fireEvent(screen.getByText('Discard your changes?'), 'accessibilityEscape');
  await wait();
  expect([has('Close'), shows('Discard your changes?'), has('Solo')]).toEqual([
    false,
    false,
    true,
  ]);
});

test('after a change of zone, the picker keeps the zone that the labels are in', async () => {
  await launch();
  const localize = require('react-native-localize');
  const atLaunch = localize.getTimeZone();
  jest.spyOn(localize, 'getTimeZone').mockReturnValue('Asia/Tokyo');
  await tap('Log match');
  expect(datePicker().timeZoneName).toBe(atLaunch);
});

test('the scoreboard keeps the screen awake through the library', async () => {
  const native = (NativeModules.ReactNativeKCKeepAwake = {
    activate: jest.fn(),
    deactivate: jest.fn(),
  });
  const phone = new Phone().subscribed();
  const services = phone.services.bind(phone);
  phone.services = () => ({
    ...services(),
    screen: require('services/screen').screen,
  });
  await launch(phone);
  await tap('Log match', '9-ball', 'Solo', 'Keep score');
  expect([native.activate.mock.calls, native.deactivate.mock.calls]).toEqual([
    [[]],
    [],
  ]);
  await tap('Details');
  expect(native.deactivate).toHaveBeenCalledTimes(1);
});
