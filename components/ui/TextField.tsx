import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { FONT_FAMILIES } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { formatCount, getTextLength } from '@/lib/text';

import { AppText } from './AppText';
import { InlineMessage } from './InlineMessage';

type Props = Omit<TextInputProps, 'maxLength'> & {
  label: string;
  value: string;
  isOptional?: boolean;
  /** In code points after trimming. Longer text is kept, and shown with an error. */
  maxLength?: number;
  error?: string | null;
  isInSheet?: boolean;
};

export function TextField({
  label,
  value,
  isOptional = false,
  maxLength,
  error,
  isInSheet = false,
  style,
  ...props
}: Props): ReactElement {
  const { colors, colorScheme, tw } = useTheme();
  const [initialValue] = useState(value);
  const [isFocused, setIsFocused] = useState(false);
  const length = getTextLength(value);
  const excessLength = length - (maxLength ?? Infinity);
  const errorText = excessLength > 0 ? `Remove ${formatCount(excessLength, 'character')}.` : error;

  const inputProps: TextInputProps = {
    'aria-label': label,
    keyboardAppearance: colorScheme,
    maxFontSizeMultiplier: 2,
    placeholderTextColor: colors.textSecondary,
    cursorColor: colors.primary,
    textAlignVertical: props.multiline ? 'top' : 'center',
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
    style: [
      tw.style(
        'min-h-12 rounded-control border border-border p-3 text-[16px] text-text',
        isInSheet ? 'bg-background' : 'bg-surface',
        props.multiline && 'min-h-18',
        isFocused && 'border-primary',
        errorText && 'border-error',
        { fontFamily: FONT_FAMILIES.medium },
      ),
      style,
    ],
    ...props,
  };

  return (
    <View style={tw`gap-1.5`}>
      <View style={tw`flex-row justify-between gap-2`}>
        <AppText aria-hidden variant="label" color="textSecondary" style={tw`shrink`}>
          {isOptional ? `${label} · optional` : label}
        </AppText>
        {maxLength !== undefined && length > 0 ? (
          <AppText
            variant="caption"
            color={excessLength > 0 ? 'error' : 'textSecondary'}
            style={tw`leading-4`}
          >
            {`${length} / ${maxLength}`}
          </AppText>
        ) : null}
      </View>
      {isInSheet ? (
        // A sheet's portal delivers props one render late, which moves a controlled input's cursor.
        <BottomSheetTextInput {...inputProps} defaultValue={initialValue} />
      ) : (
        <TextInput {...inputProps} value={value} />
      )}
      {errorText ? <InlineMessage tone="error" message={errorText} /> : null}
    </View>
  );
}
