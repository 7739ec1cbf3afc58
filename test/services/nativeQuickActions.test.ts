import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import { createNativeQuickActionsService } from '@/services/quickActions/createNativeQuickActionsService';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'pin-here', title: 'Pin here' },
  addListener: jest.fn(),
  setItems: jest.fn(),
}));

it('delivers the launch action to the first listener only', () => {
  const service = createNativeQuickActionsService();
  const listener = jest.fn();

  const unsubscribe = service.watchInvocations(listener);
  unsubscribe();
  service.watchInvocations(listener);

  expect(listener.mock.calls).toEqual([['pin-here']]);
});

it('holds an action that arrives before the app listens', () => {
  const service = createNativeQuickActionsService();
  const [emitAction] = jest.mocked(QuickActions.addListener).mock.lastCall!;
  const listener = jest.fn();

  emitAction({ id: 'view-pins', title: 'View pins' });
  service.watchInvocations(listener);

  expect(listener).toHaveBeenLastCalledWith('view-pins');
});

it("gives an item the platform's icon name", async () => {
  const item = { id: 'pin-id', title: 'Car', subtitle: 'Kaivokatu 3', icon: 'car' } as const;

  await createNativeQuickActionsService().setItems([item]);

  expect(QuickActions.setItems).toHaveBeenLastCalledWith([
    { ...item, icon: Platform.select({ ios: 'symbol:car.fill', android: 'shortcut_car' }) },
  ]);
});
