import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/core';
import { colors, radii, sizes, spacing } from '@/constants/theme';

import { overlayStyle } from './overlayStyle';

type NearMeButtonProps = { isLocating: boolean; onPress: () => void };

export function NearMeButton({ isLocating, onPress }: NearMeButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel="Near me"
      aria-busy={isLocating}
      disabled={isLocating}
      onPress={() => onPress()}
      style={[overlayStyle, styles.button]}
    >
      {isLocating ? <ActivityIndicator color={colors.textLink} /> : <Icon name="near-me" size={20} color="textLink" />}
      <AppText variant="secondaryStrong" color="textLink">
        Near me
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
  },
});
