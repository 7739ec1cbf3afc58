import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { MergeNotice } from '@/components/sync/MergeNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TextField } from '@/components/ui/TextField';
import { FONT_FAMILIES } from '@/constants/typography';
import { useJoinForm } from '@/hooks/sync/useJoinForm';
import { useTheme } from '@/hooks/useTheme';

import type { ScreenProps } from '../navigation/routes';

const TEXTS = {
  pairing: {
    title: 'Link this device',
    hint: 'Your other device shows the code under Settings, Devices, Add a device.',
    fieldLabel: 'Pairing code',
    buttonLabel: 'Link and merge pins',
  },
  recovery: {
    title: 'Restore your pins',
    hint: 'Enter the recovery code you saved from your old phone.',
    fieldLabel: 'Recovery code',
    buttonLabel: 'Restore and merge pins',
  },
};

// Each shows Latin letters whatever the keyboard's language.
const CODE_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password';

export function JoinDeviceScreen({ navigation, route }: ScreenProps<'JoinDevice'>): ReactElement {
  const { code = '', kind = 'pairing' } = route.params ?? {};
  const { title, hint, fieldLabel, buttonLabel } = TEXTS[kind];
  const { tw } = useTheme();
  const form = useJoinForm(kind, code, () => navigation.popTo('Devices'));

  return (
    <ScrollScreen
      title={title}
      onBack={navigation.goBack}
      footer={<Button label={buttonLabel} isBusy={form.isPending} onPress={form.submitCode} />}
    >
      <AppText color="textSecondary">{hint}</AppText>
      <TextField
        label={fieldLabel}
        value={form.text}
        error={form.error}
        onChangeText={form.changeText}
        multiline={kind === 'recovery'}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType={CODE_KEYBOARD_TYPE}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={[tw`text-[22px]`, { fontFamily: FONT_FAMILIES.figures, letterSpacing: 2 }]}
      />
      <MergeNotice />
    </ScrollScreen>
  );
}
