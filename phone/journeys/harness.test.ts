// The harness must notice what it promises to. These spoil a mounted screen.
import {subscribedPhone} from './steps';

async function homeWith(style) {
  const phone = await subscribedPhone();
  const button = phone.find('Log match');
  button.props = {...button.props, ...style};
  phone.app.screen.needsLayout = true;
  await phone.wait();
  return phone;
}

test.each([
  [50, 'is covered or clipped', 'covered or clipped'],
  [400, 'leaves the safe area', 'off the screen'],
])(
  'a control moved down by %i %s, and takes no tap',
  async (translateY, fault, refusal) => {
    const phone = await homeWith({transform: [{translateY}]});
    expect(phone.layoutFaults()).toContain(`"Log match" ${fault}`);
    await expect(phone.tap('Log match')).rejects.toThrow(refusal);
  },
);

test('a small control is a fault', async () => {
  const phone = await homeWith({minHeight: 0, height: 40});
  expect(phone.layoutFaults()).toContain('"Log match" is only 232 by 40');
});

test.each([
  ['Unknown native module: Camera', app => app.nativeModuleProxy.Camera],
  [
    'Unknown native call: RNShare.fax',
    app => app.nativeModuleProxy.RNShare.fax(),
  ],
  ['JSON', app => app.setTimeout(() => JSON.parse('{'))],
])('the next step fails with "%s"', async (message, misbehave) => {
  const phone = await subscribedPhone();
  misbehave(phone.app.engine.globals);
  await expect(phone.wait()).rejects.toThrow(message);
});
