import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useOnboardingStep } from '@/hooks/useOnboardingStep';

import { AboutScreen } from '../screens/AboutScreen';
import { AddDeviceScreen } from '../screens/AddDeviceScreen';
import { BatteryScreen } from '../screens/BatteryScreen';
import { CompassScreen } from '../screens/CompassScreen';
import { DevicesScreen } from '../screens/DevicesScreen';
import { DirectionsScreen } from '../screens/DirectionsScreen';
import { EditPinScreen } from '../screens/EditPinScreen';
import { FeedbackListScreen } from '../screens/FeedbackListScreen';
import { FeedbackScreen } from '../screens/FeedbackScreen';
import { ImportExportScreen } from '../screens/ImportExportScreen';
import { JoinDeviceScreen } from '../screens/JoinDeviceScreen';
import { PermissionScreen } from '../screens/PermissionScreen';
import { PinDetailScreen } from '../screens/PinDetailScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { QuickNavSlotScreen } from '../screens/QuickNavSlotScreen';
import { RecoveryCodeScreen } from '../screens/RecoveryCodeScreen';
import { TutorialReplayScreen } from '../screens/TutorialReplayScreen';
import { TutorialScreen } from '../screens/TutorialScreen';
import { WatchScreen } from '../screens/WatchScreen';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

// From iOS 26 a back swipe can start anywhere, where it competes with panning a map.
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export function StackNavigator(): ReactElement {
  const onboardingStep = useOnboardingStep();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {onboardingStep === 'tutorial' && <Stack.Screen name="Tutorial" component={TutorialScreen} />}
      {onboardingStep === 'permission' && (
        <Stack.Screen name="Permission" component={PermissionScreen} />
      )}
      {onboardingStep === 'complete' && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="PinDetail" component={PinDetailScreen} />
          <Stack.Screen
            name="EditPin"
            component={EditPinScreen}
            getId={({ params }) => params.pinId}
            options={EDGE_SWIPE_OPTIONS}
          />
          <Stack.Screen
            name="Directions"
            component={DirectionsScreen}
            options={EDGE_SWIPE_OPTIONS}
          />
          <Stack.Screen name="Devices" component={DevicesScreen} />
          <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
          <Stack.Screen
            name="JoinDevice"
            component={JoinDeviceScreen}
            getId={({ params }) => params?.code}
          />
          <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
          <Stack.Screen name="QuickNavSlot" component={QuickNavSlotScreen} />
          <Stack.Screen
            name="TutorialReplay"
            component={TutorialReplayScreen}
            // The full-screen back swipe of iOS 26 would take the tutorial's swipes.
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Feedback" component={FeedbackScreen} />
          <Stack.Screen name="FeedbackList" component={FeedbackListScreen} />
          <Stack.Screen name="Battery" component={BatteryScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Compass" component={CompassScreen} />
          <Stack.Screen name="ImportExport" component={ImportExportScreen} />
          <Stack.Screen name="Watch" component={WatchScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
