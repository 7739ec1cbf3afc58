import { getContrast } from 'color2k';

import { type ColorName, THEME_COLORS } from '@/constants/theme';

/** WCAG 2.2, success criterion 1.4.3. */
const MIN_TEXT_CONTRAST = 4.5;

const PIN_TYPE_COLORS: ColorName[] = [
  'pinTypeHotel',
  'pinTypeCar',
  'pinTypeRestaurant',
  'pinTypeOffice',
  'pinTypeOther',
];
const STATUS_COLORS: ColorName[] = ['primary', 'error', 'warning', 'success'];

const COLOR_USES: { texts: ColorName[]; fills: ColorName[] }[] = [
  {
    texts: ['text', 'textSecondary', ...STATUS_COLORS],
    fills: ['background', 'surface', 'surfaceInset'],
  },
  { texts: PIN_TYPE_COLORS, fills: ['background', 'surface'] },
  { texts: ['onPrimary'], fills: [...STATUS_COLORS, ...PIN_TYPE_COLORS] },
  { texts: ['onAccent'], fills: ['accent'] },
  { texts: ['background', 'inverseAction'], fills: ['text'] },
];

const COLOR_PAIRS = COLOR_USES.flatMap(({ texts, fills }) =>
  texts.flatMap((text) => fills.map((fill) => ({ text, fill }))),
);

describe.each(Object.entries(THEME_COLORS))('the %s theme', (_scheme, colors) => {
  it.each(COLOR_PAIRS)('has enough contrast for $text on $fill', ({ text, fill }) => {
    expect(getContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
