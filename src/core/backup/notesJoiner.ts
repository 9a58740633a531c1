import {checkLength} from 'core/input/checks';
import {joinNotes} from 'core/input/notes';

/** Two texts that do not fit one record together, so the player must choose. */
export interface NotesClash {
  key: string;
  /** The rival's or drill's name, or when the match was played. */
  subject: string | number;
  own: string;
  incoming: string;
}

export type NotesChoices = Record<string, 'own' | 'incoming'>;

export type JoinNotes = (texts: NotesClash, limit: number) => string;

/** Collects the clashes that `choices` does not settle; those keep the phone's text. */
export function createNotesJoiner(choices: NotesChoices) {
  const clashes: NotesClash[] = [];
  const join: JoinNotes = (texts, limit) => {
    const joined = joinNotes(texts.own, texts.incoming);
    if (!checkLength(joined, limit)) {
      return joined;
    }
    const choice = choices[texts.key];
    if (!choice) {
      clashes.push(texts);
    }
    return texts[choice ?? 'own'];
  };
  return {clashes, join};
}
