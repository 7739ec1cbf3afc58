import { type ReactElement, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CompassGuidance } from '@/components/compass/CompassGuidance';
import { CompassStatus } from '@/components/compass/CompassStatus';
import { DestinationHeader } from '@/components/map/DestinationHeader';
import { MaxFontScaleContext } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { ToastSpacer } from '@/components/ui/ToastSpacer';
import { OVERLAY_MAX_FONT_SCALE } from '@/constants/theme';
import { useCompassArrival } from '@/hooks/compass/useCompassArrival';
import { useLocationUpdates, usePositionFix } from '@/hooks/location/useLocation';
import { useLocationAccessAction } from '@/hooks/location/useLocationAccessAction';
import { usePin } from '@/hooks/pins/usePins';
import { useNow } from '@/hooks/useNow';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { SECOND_MS } from '@/lib/time';

import type { ScreenProps } from '../navigation/routes';

const FIX_AGE_CHECK_INTERVAL_MS = 10 * SECOND_MS;

export function CompassScreen({ navigation, route }: ScreenProps<'Compass'>): ReactElement {
  const { destination } = route.params;
  const { pinId } = destination;
  const { tw } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { pins, toasts } = useStores();
  const note = usePin(pinId)?.note;
  const fix = usePositionFix();
  const nowMs = useNow(FIX_AGE_CHECK_INTERVAL_MS);
  const accessAction = useLocationAccessAction();
  const hasArrived = useCompassArrival(fix, destination, nowMs);
  useLocationUpdates();

  useEffect(() => {
    if (pinId !== null) pins.markUsed(pinId, null).catch(toasts.showWriteError);
  }, [pinId, pins, toasts]);

  function renderDial(): ReactElement {
    if (!fix) return <CompassStatus status={accessAction ? 'noAccess' : 'locating'} />;
    if (hasArrived) return <CompassStatus status="arrived" />;
    return <CompassGuidance fix={fix} destination={destination} nowMs={nowMs} />;
  }

  function renderAction(): ReactElement {
    if (accessAction) return <Button {...accessAction} />;
    if (hasArrived) return <Button label="Done" onPress={navigation.popToTop} />;
    return (
      <Button
        variant="secondary"
        icon="walk"
        label="Walking directions"
        onPress={() => navigation.popTo('Directions', { destination, mode: 'walk' })}
      />
    );
  }

  return (
    <View style={[tw`flex-1`, { paddingTop: top + 12, paddingBottom: Math.max(bottom, 8) + 4 }]}>
      <View style={tw`px-3`}>
        <MaxFontScaleContext value={OVERLAY_MAX_FONT_SCALE}>
          <DestinationHeader destination={destination} onBack={navigation.goBack} />
        </MaxFontScaleContext>
      </View>
      <ScrollView contentContainerStyle={tw`grow justify-center gap-3 px-4 py-3`}>
        {renderDial()}
        {note ? (
          <Card style={tw`px-4 py-3`}>
            <LabelledValue label="Note" value={note} />
          </Card>
        ) : null}
      </ScrollView>
      <View style={tw`px-4 pt-2`}>{renderAction()}</View>
      <ToastSpacer />
    </View>
  );
}
