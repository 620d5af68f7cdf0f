const COLORED_ENTITY_TYPES = ['phone', 'place', 'link'];

/**
 * Splits an utterance's text around the numbers, places and links that were found in it.
 *
 * @returns {{text: string, entityType: ?string}[]} Segments that join to `text`.
 */
export function splitByEntities(text, entities) {
  const matches = entities
    .filter(entity => COLORED_ENTITY_TYPES.includes(entity.type))
    .map(({ type, raw }) => ({ type, raw, start: text.indexOf(raw) }))
    .sort((first, second) => first.start - second.start);

  const segments = [];
  let offset = 0;
  for (const { type, raw, start } of matches) {
    // Skips an entity that overlaps the previous one, or that an organizer reworded.
    if (start >= offset) {
      segments.push(
        { text: text.slice(offset, start), entityType: null },
        { text: raw, entityType: type },
      );
      offset = start + raw.length;
    }
  }
  segments.push({ text: text.slice(offset), entityType: null });
  return segments.filter(segment => segment.text !== '');
}
