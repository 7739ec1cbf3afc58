/** Unlike `slice`, never splits a surrogate pair. */
export function truncateCodePoints(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A code point has at most two UTF-16 units.
  const codePoints = Array.from(text.slice(0, 2 * maxLength));
  return codePoints.slice(0, maxLength).join('');
}

/** Trims, and removes control characters and lone surrogates, which PostgreSQL and XML reject. */
export function sanitizeText(text: string): string {
  return text.replace(/[\u0000-\u0008\u000B\u000C\u000E-\u001F\uD800-\uDFFF]/gu, '').trim();
}

/** The length that limits apply to: code points after trimming. */
export function getTextLength(text: string): number {
  return Array.from(sanitizeText(text)).length;
}

export function formatInteger(value: number): string {
  return value.toLocaleString('en-US');
}

/** `formatCount(1200, 'pin')` is "1,200 pins". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
