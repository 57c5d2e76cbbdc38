import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Image, Pressable, StyleSheet, Text, View } from 'react-native';

import { MAP_ATTRIBUTION_HEIGHT, mapColors } from '@/constants/mapTheme';
import { colors, fonts, sizes, spacing } from '@/constants/theme';

const LINKS = [
  { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps' },
  { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { label: 'Improve this map', url: 'https://apps.mapbox.com/feedback/' },
];

type MapboxAttributionProps = { bottomInset: number };

/** Mapbox's terms require its unaltered logo and these three links wherever its tiles are shown. */
export function MapboxAttribution({ bottomInset }: MapboxAttributionProps): ReactElement {
  return (
    <>
      <Image
        accessible
        accessibilityLabel="Mapbox"
        source={require('@/assets/images/mapbox-logo.png')}
        style={[styles.logo, { bottom: Math.max(bottomInset, MAP_ATTRIBUTION_HEIGHT) + spacing.sm }]}
      />
      <View style={styles.links}>
        {LINKS.map(({ label, url }) => (
          <Pressable key={url} role="link" onPress={() => openURL(url)} style={styles.link}>
            {({ pressed }) => (
              <Text allowFontScaling={false} style={[styles.linkText, pressed && styles.pressedLinkText]}>
                {label}
              </Text>
            )}
          </Pressable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  logo: { position: 'absolute', left: spacing.md, width: 88, height: 23 },
  links: { position: 'absolute', right: spacing.sm, bottom: 0, flexDirection: 'row' },
  link: { height: sizes.touchTarget, justifyContent: 'flex-end', paddingBottom: spacing.xs },
  linkText: {
    padding: spacing.xxs,
    backgroundColor: mapColors.attributionBackground,
    color: colors.textSecondary,
    fontFamily: fonts.regular,
    fontSize: 10,
  },
  pressedLinkText: { textDecorationLine: 'underline' },
});
