import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { FONT_FAMILIES } from '@/constants/typography';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

type Props = {
  /** Also replaces `placeholder` with large text. */
  label: string;
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
};

export function SearchField({ label, placeholder, value, onChange }: Props): ReactElement {
  const { colors, colorScheme, tw } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <View style={tw`flex-row items-center rounded-control border border-border bg-surface pl-3`}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={hasLargeText ? label : placeholder}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={colorScheme}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        value={value}
        onChangeText={onChange}
        style={[
          tw`min-h-12 min-w-0 flex-1 pl-2 text-[16px] text-text`,
          { fontFamily: FONT_FAMILIES.medium },
        ]}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label="Clear search"
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}
