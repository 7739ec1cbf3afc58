import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAP_LEGAL_LABEL_HEIGHT, OVERLAY_MAX_FONT_SCALE } from '@/constants/theme';
import { useMeasuredHeight } from '@/hooks/useMeasuredHeight';
import { useTheme } from '@/hooks/useTheme';

import { MaxFontScaleContext } from '../ui/AppText';
import { PassThroughView } from '../ui/PassThroughView';
import { ToastSpacer } from '../ui/ToastSpacer';

const TOOL_COLUMN_HEIGHT = 116;

type Props = {
  /** They scroll when they would reach the tools. */
  notices: ReactNode;
  /** A column, or a row when the notices leave too little height. */
  tools: ReactNode;
  panel: ReactNode;
  isHidden: boolean;
  onNoticesLayout: (event: LayoutChangeEvent) => void;
  onPanelLayout: (event: LayoutChangeEvent) => void;
};

/** Lays out the controls over the Map tab so that none covers another. */
export function MapOverlay({
  notices,
  tools,
  panel,
  isHidden,
  onNoticesLayout,
  onPanelLayout,
}: Props): ReactElement {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  const [freeHeight, onToolsLayout] = useMeasuredHeight(TOOL_COLUMN_HEIGHT);
  return (
    <MaxFontScaleContext value={OVERLAY_MAX_FONT_SCALE}>
      <PassThroughView
        style={tw.style('absolute inset-x-0 bottom-0', isHidden && 'hidden', { top })}
      >
        <ScrollView
          alwaysBounceVertical={false}
          onLayout={onNoticesLayout}
          style={tw`grow-0`}
          contentContainerStyle={tw`gap-2 px-3 pb-2 pt-3`}
        >
          {notices}
        </ScrollView>
        <PassThroughView onLayout={onToolsLayout} style={tw`h-16 grow`}>
          <PassThroughView
            style={tw.style(
              'absolute bottom-3 right-3 gap-2',
              freeHeight < TOOL_COLUMN_HEIGHT && 'flex-row',
            )}
          >
            {tools}
          </PassThroughView>
        </PassThroughView>
        <ToastSpacer gap={MAP_LEGAL_LABEL_HEIGHT} />
        <View onLayout={onPanelLayout} style={tw`mx-3 pb-3`}>
          {panel}
        </View>
      </PassThroughView>
    </MaxFontScaleContext>
  );
}
