import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useMaxFontScale } from '~/components/FontScaleLimit';
import { colors, spacing, type TextVariant, typography } from '~/theme';

import { fieldStyles } from './fieldStyles';

export interface InputBoxProps extends TextInputProps {
  variant?: TextVariant;
  isInvalid?: boolean;
  leading?: ReactNode;
  /** An `IconButton` inside the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput | null>;
}

export function InputBox({
  variant = 'body',
  isInvalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactNode {
  const maxFontScale = useMaxFontScale(variant);
  const [isFocused, setIsFocused] = useState(false);
  // iOS misaligns the text of a single-line input that has a `lineHeight`.
  const { lineHeight, ...fontStyle } = typography[variant];

  return (
    <View
      style={[fieldStyles.box, isFocused && fieldStyles.focused, isInvalid && fieldStyles.invalid]}
    >
      {leading}
      <TextInput
        maxFontSizeMultiplier={maxFontScale}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.brand}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          fontStyle,
          inputProps.multiline && [styles.multiline, { lineHeight }],
          style,
        ]}
        {...inputProps}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    // The surrounding box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 192, textAlignVertical: 'top' },
  trailing: { flexDirection: 'row', marginRight: -spacing.sm },
});
