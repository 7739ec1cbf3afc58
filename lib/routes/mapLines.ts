import { sortBy } from 'es-toolkit';

import type { ThemeColors } from '@/constants/theme';
import type { MapLine } from '@/types/map';
import type { RouteOption, RouteSelection } from '@/types/route';

import { getLineColors } from '../transit/lineColors';
import { decodeGeometry } from './geometry';

const CONGESTION_COLORS = { slow: '#EE8434', heavy: '#E0483A' };
const LINE_WIDTH = 6;
const CASING_WIDTH = 10;
const DOTTED_WIDTH = 4;

export const SELECTED_LINE_ID = 'route';

export function getOptionLineId(optionIndex: number): string {
  return `option-${optionIndex}`;
}

function addCasing(line: MapLine, colors: ThemeColors): MapLine[] {
  return [{ ...line, id: `${line.id}-casing`, color: colors.surface, width: CASING_WIDTH }, line];
}

function buildLegLines({ legs }: RouteOption, colors: ThemeColors): MapLine[] {
  return legs.flatMap((leg, index) => {
    const line = { id: `leg-${index}`, points: decodeGeometry(leg.geometry) };
    return leg.mode === 'walk'
      ? { ...line, color: colors.textSecondary, width: DOTTED_WIDTH, isDotted: true }
      : addCasing({ ...line, color: getLineColors(leg, colors).fill, width: LINE_WIDTH }, colors);
  });
}

function buildStreetLines(option: RouteOption, isStale: boolean, colors: ThemeColors): MapLine[] {
  const points = decodeGeometry(option.geometry);
  const color = isStale ? colors.textSecondary : colors.primary;
  const stretches = isStale ? [] : (option.traffic?.stretches ?? []);
  return [
    ...addCasing({ id: SELECTED_LINE_ID, points, color, width: LINE_WIDTH }, colors),
    ...stretches.map(({ startIndex, endIndex, level }) => ({
      id: `${level}-traffic-${startIndex}`,
      points: points.slice(startIndex, endIndex + 1),
      color: CONGESTION_COLORS[level],
      width: LINE_WIDTH,
    })),
  ];
}

/** In drawing order: alternatives, the detour, the selected option. Transit draws only the last. */
export function buildRouteLines(
  { options, selected, isClosed }: RouteSelection,
  colors: ThemeColors,
  { detourOption, isStale = false }: { detourOption?: RouteOption; isStale?: boolean } = {},
): MapLine[] {
  if (selected.legs.length > 0) return buildLegLines(selected, colors);

  const otherOptions = options.filter((option) => option !== selected);
  const otherLines = sortBy(otherOptions, [(option) => option === detourOption]).map((option) => ({
    id: getOptionLineId(options.indexOf(option)),
    points: decodeGeometry(option.geometry),
    color: option === detourOption ? colors.accent : colors.alternativeRoute,
    width: LINE_WIDTH,
  }));
  if (!isClosed) return [...otherLines, ...buildStreetLines(selected, isStale, colors)];

  const points = decodeGeometry(selected.geometry);
  return [
    { id: 'closed-route', points, color: colors.error, width: DOTTED_WIDTH, isDotted: true },
    ...otherLines,
  ];
}
