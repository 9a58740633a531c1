import {checkLength} from 'core/input/checks';
import {keyOfRival, MAX_RIVAL_NOTES, type Opponent} from 'core/rivals/opponent';
import {BackupError} from './format';

const GAP = '\n\n';

const holds = (notes: string, part: string) =>
  part === '' || `${GAP}${notes}${GAP}`.includes(`${GAP}${part}${GAP}`);

function joinNotes(kept: Opponent, namesake: Opponent): Opponent {
  if (holds(kept.notes, namesake.notes)) {
    return kept;
  }
  const notes = holds(namesake.notes, kept.notes)
    ? namesake.notes
    : kept.notes + GAP + namesake.notes;
  if (checkLength(notes, MAX_RIVAL_NOTES)) {
    throw new BackupError({code: 'notesTooLong', name: kept.name});
  }
  const updatedAt = Math.max(kept.updatedAt, namesake.updatedAt);
  return {...kept, notes, updatedAt};
}

/**
 * Leaves one rival to a name. The first of each name survives; `survivorIds`
 * maps the id of every other to that survivor's.
 */
export function joinNamesakes(rivals: readonly Opponent[]) {
  const byName = new Map<string, Opponent>();
  const survivorIds = new Map<string | null, string>();
  for (const rival of rivals) {
    const kept = byName.get(keyOfRival(rival));
    byName.set(keyOfRival(rival), kept ? joinNotes(kept, rival) : rival);
    if (kept) {
      survivorIds.set(rival.id, kept.id);
    }
  }
  return {rivals: [...byName.values()], survivorIds};
}
