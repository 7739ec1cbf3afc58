import { Fragment, type ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import type { TextVariant } from '@/constants/typography';
import { expandUnits, joinQuantities, type Quantity } from '@/lib/format/quantity';

import { AppText } from './AppText';

const SIZES = {
  small: { variant: 'readoutSmall', unitFontSize: 15 },
  medium: { variant: 'readoutMedium', unitFontSize: 19 },
  large: { variant: 'readoutLarge', unitFontSize: 28 },
} satisfies Record<string, { variant: TextVariant; unitFontSize: number }>;

type Props = { quantities: readonly Quantity[]; size: keyof typeof SIZES; color?: ColorName };

/** A large figure with a small unit, such as "18 min". Its text is the joined quantities. */
export function Readout({ quantities, size, color }: Props): ReactElement {
  const { variant, unitFontSize } = SIZES[size];
  return (
    <AppText aria-label={expandUnits(joinQuantities(quantities))} variant={variant} color={color}>
      {quantities.map(({ value, unit }, index) => (
        <Fragment key={unit}>
          {index > 0 ? ` ${value}` : value}
          <AppText variant={variant} color="textSecondary" style={{ fontSize: unitFontSize }}>
            {` ${unit}`}
          </AppText>
        </Fragment>
      ))}
    </AppText>
  );
}
