import {str as crc32} from 'crc-32';
import type {DraftPart, DraftPiece} from 'core/career/storedDraft';
import type {Draft} from 'core/draft';
import {memoByReference} from 'core/memo';
import type {Paged} from 'core/paging';

const PART_SIZE = 16;

interface Cut {
  items: readonly object[];
  page: [Pick<DraftPart, 'part'>];
}

/** By its first item, since places shift when the oldest Undo step goes. */
const knownCuts = new WeakMap<object, Cut>();

/** The part that was last cut from these very items. */
function knownCutAt(items: readonly object[], start: number) {
  const cut = knownCuts.get(items[start]!);
  return cut?.items.every((item, index) => item === items[start + index])
    ? cut
    : undefined;
}

/** Named after its content, so that salvage cannot give a draft another version's part. */
function newCut(field: keyof DraftPart, items: readonly object[]) {
  const json = JSON.stringify(items);
  const part = `${json.length}:${crc32(json).toString(36)}`;
  const cut: Cut = {items, page: [{part, [field]: items}]};
  knownCuts.set(items[0]!, cut);
  return cut;
}

const isFull = (cut?: Cut) => cut?.items.length === PART_SIZE;

/** A new part stops short of a full one, which then need not be written again. */
function lengthOfCut(items: readonly object[], start: number) {
  const most = Math.min(PART_SIZE, items.length - start);
  let length = 1;
  while (length < most && !isFull(knownCutAt(items, start + length))) {
    length++;
  }
  return length;
}

/** Unchanged parts keep their identity, by which the writer knows them. */
function cutUp(field: keyof DraftPart, items: readonly object[]) {
  const pages: Cut['page'][] = [];
  for (let start = 0; start < items.length;) {
    const known = knownCutAt(items, start);
    const length = isFull(known) ? PART_SIZE : lengthOfCut(items, start);
    const cut =
      known?.items.length === length
        ? known
        : newCut(field, items.slice(start, start + length));
    pages.push(cut.page);
    start += length;
  }
  return pages;
}

export const draftPages = memoByReference((draft: Draft): Paged<object> => {
  const {entry, undo} = draft;
  const pages = cutUp('rows', entry.rows).concat(cutUp('undo', undo));
  const head: DraftPiece = {
    ...draft,
    entry: {...entry, rows: []},
    undo: [],
    parts: pages.map(page => page[0].part),
  };
  return [...pages, [head]];
});

/** A draft that damage has cost a part is left out: its score would be false. */
export function joinDrafts(pieces: readonly DraftPiece[]): Draft[] {
  const partsByName = new Map(
    pieces.filter(piece => 'part' in piece).map(piece => [piece.part, piece]),
  );
  return pieces
    .filter(piece => 'parts' in piece)
    .flatMap(({parts: names, entry, undo, ...draft}) => {
      const parts = names.flatMap(name => partsByName.get(name) ?? []);
      const rows = entry.rows.concat(parts.flatMap(part => part.rows));
      return parts.length < names.length
        ? []
        : {
            ...draft,
            entry: {...entry, rows},
            undo: undo.concat(parts.flatMap(part => part.undo)),
          };
    });
}
