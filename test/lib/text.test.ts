import { sanitizeText, truncateCodePoints } from '@/lib/text';

it('truncates between code points', () => {
  expect(truncateCodePoints(`a${'🚗'.repeat(60)}`, 60)).toBe(`a${'🚗'.repeat(59)}`);
});

it('removes NUL and lone surrogates', () => {
  expect(sanitizeText('a\0b\uD83Dc')).toBe('abc');
});

it('keeps emoji and inner line breaks', () => {
  expect(sanitizeText(' 🚗\nLevel 3 ')).toBe('🚗\nLevel 3');
});
