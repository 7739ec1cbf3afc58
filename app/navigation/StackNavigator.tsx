import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AddDeviceScreen } from '../screens/AddDeviceScreen';
import { DevicesScreen } from '../screens/DevicesScreen';
import { DirectionsScreen } from '../screens/DirectionsScreen';
import { EditPinScreen } from '../screens/EditPinScreen';
import { JoinDeviceScreen } from '../screens/JoinDeviceScreen';
import { PinDetailScreen } from '../screens/PinDetailScreen';
import { RecoveryCodeScreen } from '../screens/RecoveryCodeScreen';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="PinDetail" component={PinDetailScreen} />
      <Stack.Screen name="EditPin" component={EditPinScreen} getId={({ params }) => params.pinId} />
      <Stack.Screen name="Directions" component={DirectionsScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
      <Stack.Screen
        name="JoinDevice"
        component={JoinDeviceScreen}
        getId={({ params }) => params?.code}
      />
      <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
    </Stack.Navigator>
  );
}
