import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { MAP_COLORS } from '@/constants/mapColors';
import { useTheme } from '@/hooks/useTheme';

import { SceneBackdrop } from './SceneFrame';

const SKYLINE_PATH =
  'M160 196v-48h22v-20h26v30h12v-72h30v20h70v-30h28v52h18v-28h34v44h26v-60h30v40h40v-26h54v98z';
const HILLS_PATH = 'M-210 196v-70c70-50 130 10 190-8s110-24 215 78z';
const CLOUDS_PATH = 'M30 52h52M48 40h20M196 26h34M300 -8h46M-70 20h50';

const OFFICE_WINDOWS_PATH = range(60, 170, 19)
  .flatMap((y) => [247, 263, 279].map((x) => `M${x} ${y}h10v11h-10z`))
  .join('');

function House(): ReactElement {
  const { colors } = useTheme();
  return (
    <G>
      <Path d="M36 196v-52l36-30 36 30v52z" fill={colors.pinTypeRestaurant} />
      <Path d="M92 130v-20h9v28z" fill={colors.text} />
      <Path d="M27 150l45-38 45 38" fill="none" stroke={colors.text} strokeWidth={7} />
      <Path d="M48 196v-34h18v34z" fill={colors.surface} />
      <Path d="M77 160h9v9h-9zM88 160h9v9h-9zM77 171h9v9h-9zM88 171h9v9h-9z" fill={colors.accent} />
      <Circle cx={72} cy={140} r={5} fill={colors.surface} />
      <Rect x={6} y={138} width={22} height={44} rx={11} fill={colors.primary} />
      <Path d="M17 168v28" stroke={colors.text} strokeWidth={3} />
    </G>
  );
}

function Office(): ReactElement {
  const { colors } = useTheme();
  return (
    <G>
      <Path d="M298 196v-86h34v86z" fill={colors.pinTypeHotel} />
      <Path d="M315 121v64" stroke={colors.surface} strokeWidth={20} strokeDasharray="5 9" />
      <Path d="M238 196V50h14V40h15V24h2v16h15v10h14v146z" fill={colors.pinTypeOffice} />
      <Path d={`${OFFICE_WINDOWS_PATH}M258 196v-20h20v20z`} fill={colors.surface} />
      <Path d="M263 79h10v11h-10zM279 117h10v11h-10zM247 136h10v11h-10z" fill={colors.accent} />
    </G>
  );
}

function Car(): ReactElement {
  const { colors } = useTheme();
  return (
    <G>
      <Path
        d="M142 203v-12q0-4 4-5l7-12q1-2 4-2h22q3 0 5 2l9 11 9 2q4 1 4 5v11z"
        fill={colors.pinTypeCar}
      />
      <Path d="M152 185l5-9h9v9zM170 185v-9h10l7 9z" fill={colors.surface} />
      <Rect x={201} y={190} width={5} height={4} fill={colors.accent} />
      <G fill={colors.surface} stroke={colors.text} strokeWidth={4}>
        <Circle cx={156} cy={203} r={5} />
        <Circle cx={191} cy={203} r={5} />
      </G>
    </G>
  );
}

/** A street from a house to an office, seen from the side. */
export function CommuteBackdrop(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const mapColors = MAP_COLORS[colorScheme];
  return (
    <SceneBackdrop>
      <Rect x={-210} y={-210} width={760} height={406} fill={mapColors.water} />
      <Circle cx={160} cy={82} r={28} fill={colors.accent} />
      <Path d={CLOUDS_PATH} stroke={mapColors.path} strokeWidth={16} strokeLinecap="round" />
      <Path d={SKYLINE_PATH} fill={colors.pinTypeOffice} opacity={0.2} />
      <Path d={HILLS_PATH} fill={colors.primary} opacity={0.25} />
      <Rect x={-210} y={196} width={760} height={354} fill={mapColors.park} />
      <Rect x={-210} y={196} width={760} height={30} fill={mapColors.rail} />
      <Path d="M-210 215h760" stroke={colors.surface} strokeWidth={2} strokeDasharray="16 12" />
      <House />
      <Office />
      <Car />
    </SceneBackdrop>
  );
}
