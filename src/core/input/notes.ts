const GAP = '\n\n';

/** Both texts. A paragraph that the first already holds is not added again. */
export function joinNotes(first: string, second: string) {
  if (!first.includes(second) && second.includes(first)) {
    return second;
  }
  const added = second.split(GAP).filter(part => !first.includes(part.trim()));
  return [first, ...added].join(GAP);
}
