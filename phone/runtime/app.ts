import {name} from '../../app.json';
import {createModules} from '../modules';
import {Screen} from '../screen';
import {createEngine} from './engine';
import {installModules} from './registry';

/** One run of the release bundle, on a device that outlasts it. */
export function startApp(device) {
  const engine = createEngine(device);
  const screen = new Screen(engine, device);
  installModules(
    engine,
    createModules({device, engine, screen}),
    device.faults,
  );
  engine.guard(() => {
    engine.loadBundle();
    engine.globals.RN$AppRegistry.runApplication(name, {
      rootTag: 1,
      initialProps: {},
      fabric: true,
    });
  });
  return {
    engine,
    screen,
    async wait(ms) {
      await engine.run(ms, () => screen.draw());
      if (device.faults.length > 0) {
        throw new Error([...new Set(device.faults.splice(0))].join('\n'));
      }
    },
  };
}
