const paragraphsOf = (text: string) =>
  text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim())
    .filter(Boolean);

function paragraphsOnlyIn(text: string, other: string) {
  const known = new Set(paragraphsOf(other));
  return paragraphsOf(text).filter(paragraph => !known.has(paragraph));
}

/** Both texts, with each whole paragraph once. */
export function joinNotes(first: string, second: string) {
  const added = paragraphsOnlyIn(second, first);
  return added.length > 0 && paragraphsOnlyIn(first, second).length === 0
    ? second
    : [first, ...added].join('\n\n');
}
