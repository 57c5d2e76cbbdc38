import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/constants/theme';

import { Icon } from './Icon';
import { InputBox, type InputBoxProps } from './InputBox';
import { Touchable } from './Touchable';

type SearchFieldProps = InputBoxProps & {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  onClear?: () => void;
};

export function SearchField({
  placeholder,
  value,
  onChangeText,
  onClear = () => onChangeText(''),
  ...inputProps
}: SearchFieldProps): ReactElement {
  return (
    <InputBox
      isPill
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" color="textMuted" />}
      trailing={
        value !== '' && (
          <Touchable accessibilityLabel="Clear search" onPress={() => onClear()} style={styles.clearButton}>
            <Icon name="cancel" size={20} color="textMuted" />
          </Touchable>
        )
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
