import { Parser } from 'htmlparser2';

import { mapInTimeSlices, type TaskOptions } from '../timeSlicing';
import { PlaceFileError } from './errors';
import { MAX_XML_DEPTH } from './limits';

export type XmlElement = {
  qualifiedName: string;
  /** Without the namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  /** Includes the text of the descendants. */
  text: string;
};

/** Track points can number millions, and no reader needs them. */
const SKIPPED_ELEMENTS = new Set(['trkpt', 'rtept', 'coord']);

/**
 * Streams a document and calls `onElement` with the subtree of each element in `elementNames`.
 * Namespaces are not resolved, because Organic Maps writes undeclared prefixes. Entities that a
 * DTD declares are never expanded.
 */
export async function streamXmlElements(
  textChunks: readonly string[],
  elementNames: ReadonlySet<string>,
  onElement: (element: XmlElement) => void,
  options: TaskOptions,
): Promise<void> {
  const openElements: XmlElement[] = [];
  let depth = 0;

  function openElement(qualifiedName: string, attributes: Record<string, string>): void {
    depth += 1;
    if (depth > MAX_XML_DEPTH) throw new PlaceFileError('damaged');
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    if (openElements.length > 0 || elementNames.has(name)) {
      openElements.push({ qualifiedName, name, attributes, children: [], text: '' });
    }
  }

  function appendText(text: string): void {
    const element = openElements.at(-1);
    if (element) element.text += text;
  }

  function closeElement(): void {
    depth -= 1;
    const element = openElements.pop();
    if (!element || SKIPPED_ELEMENTS.has(element.name)) return;
    if (elementNames.has(element.name)) return onElement(element);
    openElements.at(-1)?.children.push(element);
    appendText(element.text);
  }

  const parser = new Parser(
    { onopentag: openElement, ontext: appendText, onclosetag: closeElement },
    { xmlMode: true },
  );
  await mapInTimeSlices(textChunks, (chunk) => parser.write(chunk), options);
  // `parser.end()` would close the open elements of a truncated file without an error.
  if (depth > 0) throw new PlaceFileError('damaged');
}
