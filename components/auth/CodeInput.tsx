import { type ReactElement, type RefObject, useEffect, useRef } from 'react';
import { StyleSheet, type TextInputChangeEvent, type TextInputKeyPressEvent } from 'react-native';
import OTPTextInput from 'react-native-otp-textinput';

import { colors, radii, spacing, textVariants } from '@/constants/theme';
import { CODE_LENGTH, findCode, mergeCellText } from '@/lib/verificationCode';

type CodeInputProps = {
  inputRef: RefObject<OTPTextInput | null>;
  isInvalid: boolean;
  onChange: (code: string) => void;
  /** Called when typing, paste or autofill has filled every cell. */
  onComplete: (code: string) => void;
};

/** Longer than a sheet's entrance. `autoFocus` fires while the sheet cannot take focus yet. */
const FOCUS_DELAY_MS = 350;

export function CodeInput({ inputRef, isInvalid, onChange, onComplete }: CodeInputProps): ReactElement {
  const joinedText = useRef('');

  useEffect(() => {
    const timer = setTimeout(() => {
      // `clear` is the library's only method that focuses the first cell.
      if (joinedText.current === '') inputRef.current?.clear();
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputRef]);

  function fillCells(code: string): void {
    inputRef.current?.setValue(code);
    if (code.length === CODE_LENGTH) onComplete(code);
  }

  function handleTextChange(text: string): void {
    joinedText.current = text;
    onChange(text);
  }

  // The library leaves pasted and autofilled text in the cell that received it.
  function handleCellTextChange(cellText: string, cellIndex: number): void {
    if (!/^\d?$/.test(cellText)) fillCells(mergeCellText(joinedText.current.slice(0, cellIndex), cellText));
    else if (joinedText.current.length === CODE_LENGTH) onComplete(joinedText.current);
  }

  // The library drops text that has spaces or punctuation without reporting it.
  function handleRawChange({ nativeEvent: { text } }: TextInputChangeEvent): void {
    const code = /[^a-z\d]/i.test(text) && findCode(text);
    if (code) fillCells(code);
  }

  // The library's handler throws on Backspace when the previous cell has never held text.
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (!inputRef.current || event.nativeEvent.key !== 'Backspace') return;
    const { focusedInput: cellIndex, otpText: cellTexts } = inputRef.current.state;
    if (cellTexts[cellIndex - 1]) inputRef.current.onKeyPress(event, cellIndex);
  }

  return (
    <OTPTextInput
      ref={inputRef}
      inputCount={CODE_LENGTH}
      aria-label="Verification code"
      keyboardType="number-pad"
      keyboardAppearance="dark"
      textContentType="oneTimeCode"
      autoComplete="sms-otp"
      // Overrides the library's limit of 1, which truncates a paste.
      maxLength={undefined}
      // A digit typed into a filled cell then replaces its content.
      selectTextOnFocus
      maxFontSizeMultiplier={1.3}
      tintColor={colors.focusBorder}
      offTintColor={isInvalid ? colors.danger : colors.raisedBorder}
      containerStyle={styles.cells}
      textInputStyle={styles.cell}
      handleTextChange={handleTextChange}
      handleCellTextChange={handleCellTextChange}
      onChange={handleRawChange}
      onKeyPress={handleKeyPress}
    />
  );
}

const styles = StyleSheet.create({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    minWidth: 0,
    height: 60,
    margin: 0,
    padding: 0,
    borderWidth: 1,
    borderBottomWidth: 1,
    borderRadius: radii.input,
    backgroundColor: colors.insetBackground,
    color: colors.textHeading,
    fontFamily: textVariants.title.fontFamily,
    fontSize: textVariants.title.fontSize,
    fontWeight: 'normal',
  },
});
