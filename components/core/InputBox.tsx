import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, fonts, radii, sizes, spacing, textVariants } from '@/constants/theme';

export type InputBoxProps = Omit<TextInputProps, 'style'> & {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isPill?: boolean;
  isInvalid?: boolean;
};

/** The bordered text input inside `TextField` and `SearchField`. */
export function InputBox({
  leading,
  trailing,
  isPill,
  isInvalid,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isPill && styles.pill, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.focusBorder}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.readOnly && styles.readOnly]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.raisedBorder,
    backgroundColor: colors.cardBackground,
  },
  pill: { paddingLeft: 14, borderRadius: radii.pill, backgroundColor: colors.overlayBackground },
  focused: { borderColor: colors.focusBorder },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: spacing.sm,
    color: colors.textBody,
    fontFamily: fonts.regular,
    fontSize: textVariants.body.fontSize,
  },
  readOnly: { color: colors.textMuted },
});
