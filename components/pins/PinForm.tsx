import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/constants/limits';
import { useTheme } from '@/hooks/useTheme';
import type { PinFormValues } from '@/lib/pins/form';
import { PIN_TYPES } from '@/types/pin';

import { AppText } from '../ui/AppText';
import { TextField } from '../ui/TextField';
import { PinTypeChip } from './PinTypeChip';

type Props = {
  values: PinFormValues;
  defaultName: string;
  isInSheet?: boolean;
  onChange: (changes: Partial<PinFormValues>) => void;
};

export function PinForm({ values, defaultName, isInSheet, onChange }: Props): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-4`}>
      <View style={tw`gap-1.5`}>
        <AppText variant="label" color="textSecondary">
          Type
        </AppText>
        <View role="radiogroup" aria-label="Type" style={tw`flex-row flex-wrap gap-1.5`}>
          {PIN_TYPES.map((type) => (
            <PinTypeChip
              key={type}
              role="radio"
              type={type}
              isSelected={type === values.type}
              onPress={() => onChange({ type })}
            />
          ))}
        </View>
      </View>
      <TextField
        label="Name"
        isOptional
        isInSheet={isInSheet}
        maxLength={MAX_NAME_LENGTH}
        placeholder={defaultName}
        autoCapitalize="words"
        returnKeyType="done"
        value={values.name}
        onChangeText={(name) => onChange({ name })}
      />
      <TextField
        label="Note"
        isOptional
        isInSheet={isInSheet}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        placeholder="Floor, room number, which door"
        value={values.note}
        onChangeText={(note) => onChange({ note })}
      />
    </View>
  );
}
