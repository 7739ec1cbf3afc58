import { parseFractionalPair } from '../parseCoordinates';
import { MAX_LINK_LENGTH, parsePlaceLink, type PlaceLink, toDraftName } from './placeLinks';

/** Removes the punctuation of the surrounding sentence, and keeps the "(Name)" of a `geo:` link. */
function trimPunctuation(word: string): string {
  const url = word.replace(/^[(<"“]+|[>"”.,;!?]+$/g, '');
  return url.includes('(') ? url : url.replace(/\)$/, '');
}

/**
 * Reads coordinates, or the first map link in a message. The text before a link that has no name
 * becomes the name. Null for any other text.
 */
export function parsePastedPlace(text: string): PlaceLink | null {
  if (text.length > MAX_LINK_LENGTH) return null;
  const point = parseFractionalPair(text);
  if (point) return { draft: { point } };

  const words = text.trim().split(/\s+/);
  for (const [index, word] of words.entries()) {
    const link = parsePlaceLink(trimPunctuation(word));
    if (!link) continue;
    const label = words
      .slice(0, index)
      .join(' ')
      .replace(/^Meet me here:|:$/gi, '');
    return { draft: link.draft && { ...link.draft, name: link.draft.name ?? toDraftName(label) } };
  }
  return null;
}
