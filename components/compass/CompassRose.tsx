import { range } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import Svg, { Line, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

const TICK_ANGLES = range(0, 360, 5);
const CARDINAL_LETTERS = ['N', 'E', 'S', 'W'];

type Props = { hasLetters: boolean };

/** Memoized because its parent renders on every sensor reading. */
export const CompassRose = memo(function CompassRose({ hasLetters }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="-150 -150 300 300">
      {TICK_ANGLES.map((angle) => {
        const isMajor = angle % 30 === 0;
        return (
          <Line
            key={angle}
            y1={-143}
            y2={isMajor ? -129 : -137}
            stroke={isMajor ? colors.textSecondary : colors.border}
            strokeWidth={isMajor ? 2 : 1.5}
            transform={`rotate(${angle})`}
          />
        );
      })}
      {hasLetters &&
        CARDINAL_LETTERS.map((letter, index) => (
          <SvgText
            key={letter}
            y={-106}
            textAnchor="middle"
            fontFamily={FONT_FAMILIES.bold}
            fontSize={17}
            fill={letter === 'N' ? colors.error : colors.textSecondary}
            transform={`rotate(${index * 90})`}
          >
            {letter}
          </SvgText>
        ))}
    </Svg>
  );
});
