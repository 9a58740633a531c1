import {TestEnvironment} from 'jest-environment-node';

/** Yoga awaits its WebAssembly at the top level, so a test file cannot import it. */
export default class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.Yoga = (await import('yoga-layout')).default;
  }
}
