import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapInsets } from '@/types/map';

import { useMeasuredHeight } from '../useMeasuredHeight';
import type { Directions } from './useDirections';

export const SHEET_HANDLE_HEIGHT = 20;
const MIN_MAP_HEIGHT = 72;
const PREFERRED_MAP_HEIGHT = 200;
/** The collapsed sheet's share of the window while it lists steps or legs. */
const SHEET_HEIGHT_RATIOS = { drive: 0.46, transit: 0.55, walk: 0.46 };

type DirectionsLayout = {
  /** `bottom` is the height of the collapsed sheet. */
  mapInsets: MapInsets;
  onTopLayout: (event: LayoutChangeEvent) => void;
  onOverviewLayout: (event: LayoutChangeEvent) => void;
};

/** Sizes the collapsed sheet so that it shows the whole overview and leaves some of the map. */
export function useDirectionsLayout({ mode, selection, failure }: Directions): DirectionsLayout {
  const safeArea = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [topHeight, onTopLayout] = useMeasuredHeight();
  const [overviewHeight, onOverviewLayout] = useMeasuredHeight();

  const top = safeArea.top + topHeight;
  const availableHeight = windowHeight - top;
  const heightWithoutList = SHEET_HANDLE_HEIGHT + overviewHeight + safeArea.bottom;
  const heightWithList = Math.min(
    Math.round(windowHeight * SHEET_HEIGHT_RATIOS[mode]),
    availableHeight - PREFERRED_MAP_HEIGHT,
  );
  const hasList = selection !== null || failure === null;
  const preferredHeight = hasList ? Math.max(heightWithoutList, heightWithList) : heightWithoutList;
  const bottom = Math.min(preferredHeight, availableHeight - MIN_MAP_HEIGHT);
  return { mapInsets: { top, bottom }, onTopLayout, onOverviewLayout };
}
