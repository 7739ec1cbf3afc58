import { Parser } from 'htmlparser2';

const HTML_TAG_PATTERN = /<(br|img|hr|p)\b[^<>]*>|<\/[a-z][a-z\d]*>/i;
const LINE_BREAK_ELEMENTS = new Set(['br', 'p', 'div', 'li', 'tr', 'hr', 'h1', 'h2', 'h3', 'h4']);
const CELL_ELEMENTS = new Set(['td', 'th']);
const HIDDEN_ELEMENTS = new Set(['script', 'style']);

/** A KML description is HTML or plain text. Plain text such as "a <b> c" is returned unchanged. */
export function convertHtmlToText(description: string): string {
  if (!HTML_TAG_PATTERN.test(description)) return description;
  let text = '';
  let isHidden = false;

  function handleTag(name: string, isOpening: boolean): void {
    if (HIDDEN_ELEMENTS.has(name)) isHidden = isOpening;
    if (LINE_BREAK_ELEMENTS.has(name)) text += '\n';
    if (CELL_ELEMENTS.has(name)) text += ' ';
  }

  new Parser({
    onopentagname: (name) => handleTag(name, true),
    onclosetag: (name) => handleTag(name, false),
    ontext(content) {
      if (!isHidden) text += content;
    },
  }).end(description);
  return text.replace(/\s+/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '));
}
