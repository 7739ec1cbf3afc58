import { preventUnitBreaks } from '@/lib/format/quantity';

it.each([
  ['Walk 2 min · 169 m', 'Walk 2\u00a0min · 169\u00a0m'],
  ['9 saved places', '9 saved places'],
])('joins only numbers and units in "%s"', (text, expectedText) => {
  expect(preventUnitBreaks(text)).toBe(expectedText);
});
