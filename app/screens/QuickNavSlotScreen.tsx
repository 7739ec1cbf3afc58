import type { ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { PinPicker } from '@/components/settings/PinPicker';
import { SlotActionsGroup } from '@/components/settings/SlotActionsGroup';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { QUICK_NAV_LABELS } from '@/constants/labels';
import { useQuickNavSlot } from '@/hooks/settings/useQuickNavSlot';
import { useSlotActions } from '@/hooks/settings/useSlotActions';
import { useTheme } from '@/hooks/useTheme';

import type { ScreenProps } from '../navigation/routes';

export function QuickNavSlotScreen({
  navigation,
  route,
}: ScreenProps<'QuickNavSlot'>): ReactElement {
  const { slot } = route.params;
  const { tw } = useTheme();
  const { pin } = useQuickNavSlot(slot);
  // The user may have left while waiting for a fix.
  const actions = useSlotActions(slot, () => navigation.isFocused() && navigation.goBack());
  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-background`}>
      <ScreenHeader title={`Set ${QUICK_NAV_LABELS[slot]}`} onBack={navigation.goBack} />
      <PinPicker
        selectedPinId={pin?.id ?? null}
        onSelect={actions.assignPin}
        header={<SlotActionsGroup slot={slot} actions={actions} />}
      />
    </KeyboardAvoidingView>
  );
}
