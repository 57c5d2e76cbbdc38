import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/core';
import { spacing } from '@/constants/theme';

import { WelcomeIllustration } from './WelcomeIllustration';

const ILLUSTRATION_HEIGHT_RATIO = 0.39;

export function WelcomeHero(): ReactElement {
  const { width, height } = useWindowDimensions();

  return (
    <View style={styles.hero}>
      <WelcomeIllustration size={Math.min(width - 2 * spacing.screen, height * ILLUSTRATION_HEIGHT_RATIO)} />
      <View style={styles.text}>
        <AppText variant="display" role="heading" isCentered>
          Hold
          <AppText variant="display" color="brandGold">
            point
          </AppText>
        </AppText>
        <AppText color="textSecondary" isCentered>
          Ship to a store near you.{'\n'}Pick up when it suits you.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly' },
  text: { gap: spacing.xs },
});
