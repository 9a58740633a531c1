import {cleanLine, nameKey} from 'core/input/text';
import type {Paged} from 'core/paging';
import {
  findByName,
  findRival,
  keyOfRival,
  type Opponent,
} from 'core/rivals/opponent';

interface Fixture {
  title: string;
  opponentId: string | null;
}

const VERSUS = /^vs?(\. ?| )(?=\S)/i;

/** The title without a leading "v" or "vs". */
export const opponentIn = (title: string) =>
  cleanLine(title).replace(VERSUS, '');

/** Until an event has a rival, its title can name one in full: "Sam Jones" is not Sam. */
export const rivalOf = (
  {title, opponentId}: Fixture,
  opponents: Paged<Opponent>,
) =>
  findRival(opponents, opponentId) ??
  findByName(opponents, title) ??
  findByName(opponents, opponentIn(title));

const isNamedIn = (title: string, rival: Opponent | undefined) =>
  rival && [title, opponentIn(title)].map(nameKey).includes(keyOfRival(rival));

/** Keeps an event's rival and title true when a rival is added, renamed, merged or deleted. */
export const followRival =
  (before: Paged<Opponent>, after: Paged<Opponent>) =>
  <Event extends Fixture>(event: Event): Event => {
    const was = rivalOf(event, before);
    const rival = rivalOf(
      {...event, opponentId: event.opponentId ?? was?.id ?? null},
      after,
    );
    const opponentId = rival?.id ?? null;
    const title =
      rival && isNamedIn(event.title, was) && !isNamedIn(event.title, rival)
        ? (event.title.match(VERSUS)?.[0] ?? '') + rival.name
        : event.title;
    return opponentId === event.opponentId && title === event.title
      ? event
      : {...event, opponentId, title};
  };
