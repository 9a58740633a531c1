// Android cannot read back a value above about 2 MB.
const READ_LIMIT = 2 * 1024 * 1024;
const KEYS_PER_STATEMENT = 999;

const sizeOf = values =>
  [...values.values()].reduce((size, value) => size + value.length, 0);

export const never = () => new Promise(() => {});

/**
 * A phone's storage. It outlives launches, and each launch takes its own
 * connection. Values pass through UTF-8, as they do on a phone.
 */
export class Disk {
  values = new Map();
  calls = [];
  /** Runs with each call’s name and argument; throw to fail it, or wait to slow it. */
  beforeCall = _name => {};
  /** Runs once a call has taken effect, and before the app hears of it. */
  afterCall = _name => {};
  connection = null;
  /** How many characters it can hold. A write past that stores nothing. */
  capacity = Infinity;

  get size() {
    return sizeOf(this.values);
  }

  failWrites() {
    this.beforeCall = name => {
      if (name === 'setMany') {
        throw new Error('The disk is full');
      }
    };
  }

  heal() {
    this.beforeCall = this.afterCall = () => {};
  }

  /** Ends the running app: its calls neither act nor answer any more. */
  kill() {
    this.connection = null;
  }

  connect() {
    const read = key => {
      const value = this.values.get(key) ?? null;
      if (value !== null && Buffer.byteLength(value) > READ_LIMIT) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    };
    const limited = keys => {
      if (keys.length > KEYS_PER_STATEMENT) {
        throw new Error('Too many SQL variables');
      }
      return keys;
    };
    const actions = {
      getItem: read,
      getMany: keys =>
        Object.fromEntries(limited(keys).map(key => [key, read(key)])),
      getAllKeys: () => [...this.values.keys()],
      setMany: entries => {
        const added = Object.entries(entries);
        if (
          this.capacity < Infinity &&
          sizeOf(new Map([...this.values, ...added])) > this.capacity
        ) {
          throw new Error('The disk is full');
        }
        added.forEach(([key, value]) =>
          this.values.set(key, Buffer.from(value).toString()),
        );
      },
      removeMany: keys => limited(keys).forEach(key => this.values.delete(key)),
    };

    const connection = {};
    const ifAlive = () => this.connection === connection || never();
    for (const [name, act] of Object.entries(actions)) {
      connection[name] = async argument => {
        await ifAlive();
        this.calls.push(name);
        await this.beforeCall(name, argument);
        await ifAlive();
        const answer = act(argument);
        await this.afterCall(name);
        await ifAlive();
        return answer;
      };
    }
    return (this.connection = connection);
  }
}
