import type {Stamped} from 'core/fields';

interface Joinable extends Stamped {
  mergedIds: readonly string[];
}

/** A set of rivals or drills, in which one record can stand for several ids. */
export class JoinedRecords<Item extends Joinable> {
  private records = new Map<string, Item>();
  private survivorIds = new Map<string, string>();

  /** `combine` gives the fields of two records that turn out to be one. */
  constructor(
    own: readonly Item[],
    private readonly combine: (
      kept: Item,
      other: Item,
      isLater: boolean,
    ) => Item,
  ) {
    own.forEach(record => this.put(record));
  }

  all() {
    return [...this.records.values()];
  }

  /** The id under which a record lives on. */
  survivorOf(id: string) {
    return this.survivorIds.get(id) ?? id;
  }

  /** Adds a record, or takes it as a version of those that share an id with it. */
  receive(record: Item) {
    const ids = [record.id, ...record.mergedIds].map(id => this.survivorOf(id));
    const [first, ...others] = [...new Set(ids)].flatMap(
      id => this.records.get(id) ?? [],
    );
    if (!first) {
      this.put(record);
      return;
    }
    const known = others.reduce((kept, other) => this.join(kept, other), first);
    this.join(known, record, record.updatedAt > known.updatedAt);
  }

  /** Makes two records one, under the id of `kept`. */
  join(kept: Item, other: Item, isLater = false) {
    const ids = new Set([...kept.mergedIds, other.id, ...other.mergedIds]);
    ids.delete(kept.id);
    this.records.delete(other.id);
    return this.put({
      ...this.combine(kept, other, isLater),
      id: kept.id,
      mergedIds: [...ids],
      createdAt: (isLater && other.id === kept.id ? other : kept).createdAt,
      updatedAt: Math.max(kept.updatedAt, other.updatedAt),
    });
  }

  private put(record: Item) {
    this.records.set(record.id, record);
    record.mergedIds.forEach(id => this.survivorIds.set(id, record.id));
    return record;
  }
}
