import { THEME_COLORS } from '@/constants/theme';
import { getLineColors } from '@/lib/transit/lineColors';

it.each([
  ['#003366', '#FFDD00', '#FFDD00'],
  ['#003366', '#000000', '#fff'],
  ['#FFDD00', '#FFFFFF', '#000'],
  ['#FFDD00', null, '#000'],
])('writes on %s with an agency text colour of %s in %s', (color, textColor, text) => {
  expect(getLineColors({ color, textColor }, THEME_COLORS.light)).toEqual({ fill: color, text });
});

it("uses the theme's colours for a line without its own", () => {
  const { primary, onPrimary } = THEME_COLORS.dark;

  expect(getLineColors({ color: null, textColor: null }, THEME_COLORS.dark)).toEqual({
    fill: primary,
    text: onPrimary,
  });
});
