const COLORED_ENTITY_TYPES = ['phone', 'place', 'link'];

/**
 * Splits an utterance's text around the numbers, places and links that were found in it.
 *
 * @returns {{text: string, isEntity: boolean}[]} Segments that join to `text`.
 */
export function splitByEntities(text, entities) {
  const matches = entities
    .filter(entity => COLORED_ENTITY_TYPES.includes(entity.type))
    .map(({ raw }) => ({ raw, start: text.indexOf(raw) }))
    .sort((first, second) => first.start - second.start);

  const segments = [];
  let offset = 0;
  for (const { raw, start } of matches) {
    // Skips an entity that overlaps the previous one, or that an organizer reworded.
    if (start >= offset) {
      segments.push(
        { text: text.slice(offset, start), isEntity: false },
        { text: raw, isEntity: true },
      );
      offset = start + raw.length;
    }
  }
  segments.push({ text: text.slice(offset), isEntity: false });
  return segments.filter(segment => segment.text !== '');
}
