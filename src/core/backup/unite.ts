import type {Stamped} from 'core/fields';
import type {Identified} from 'core/paging';
import type {Settle} from './settle';

export const indexById = <Item extends Identified>(items: readonly Item[]) =>
  new Map(items.map(item => [item.id, item]));

export function uniteById<Item extends Identified>(
  own: Item[],
  incoming: Item[],
  settle: Settle<Item>,
) {
  const united = indexById(own);
  for (const item of incoming) {
    const known = united.get(item.id);
    united.set(item.id, known ? settle(known, item, false) : item);
  }
  return [...united.values()];
}

type Joinable = Stamped & {mergedIds: readonly string[]};

export const idsOf = ({id, mergedIds}: Joinable) => [id, ...mergedIds];

/** For rivals and drills. Records that share an id, or a `namesakeKey`, become one. */
export function uniteJoinable<Item extends Joinable>(
  own: Item[],
  incoming: Item[],
  settle: Settle<Item>,
  namesakeKey: (item: Item) => string,
  mayJoin: (firstIds: Set<string>, secondIds: Set<string>) => boolean = () =>
    true,
) {
  type Group = {record: Item; ids: Set<string>};
  const groups = new Map<string, Group>();
  function enter(group: Group, record: Item, ids: Iterable<string>) {
    group.record = record;
    for (const id of ids) {
      group.ids.add(id);
      groups.set(id, group);
    }
  }
  const start = (record: Item) =>
    enter({record, ids: new Set()}, record, idsOf(record));

  own.forEach(start);
  for (const item of incoming) {
    const known = [...new Set(idsOf(item).flatMap(id => groups.get(id) ?? []))];
    const record = known.reduce(
      (kept, group, index) =>
        settle(
          group.record,
          {...kept, updatedAt: Math.max(kept.updatedAt, item.updatedAt)},
          index > 0,
        ),
      item,
    );
    const others = known.slice(1).flatMap(group => [...group.ids]);
    if (known[0]) {
      enter(known[0], record, idsOf(item).concat(others));
    } else {
      start(item);
    }
  }
  const byName = new Map<string, Group>();
  for (const group of new Set(groups.values())) {
    const first = byName.get(namesakeKey(group.record));
    if (first && mayJoin(first.ids, group.ids)) {
      enter(first, settle(first.record, group.record, true), group.ids);
    } else {
      byName.set(namesakeKey(group.record), group);
    }
  }
  return Array.from(new Set(groups.values()), ({record, ids}): Item => {
    const [id, ...mergedIds] = ids;
    return {...record, id, mergedIds};
  });
}

/** Points `field` at the record that its id now stands for. */
export function following<Field extends string>(
  records: Joinable[],
  field: Field,
) {
  const survivors = new Map<string | null, string>(
    records.flatMap(({id, mergedIds}) => mergedIds.map(old => [old, id])),
  );
  return <Item extends Record<Field, string | null>>(item: Item): Item =>
    survivors.has(item[field])
      ? {...item, [field]: survivors.get(item[field])}
      : item;
}
