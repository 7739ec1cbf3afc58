import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { EditPinScreen } from '../screens/EditPinScreen';
import { PinDetailScreen } from '../screens/PinDetailScreen';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="PinDetail" component={PinDetailScreen} />
      <Stack.Screen name="EditPin" component={EditPinScreen} getId={({ params }) => params.pinId} />
    </Stack.Navigator>
  );
}
