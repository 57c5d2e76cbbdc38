import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import type { Location } from '@/apis/generated';
import { AppText, Badge, Button, IconButton } from '@/components/core';
import { LocationIcon } from '@/components/locations/LocationIcon';
import { LowestPriceText } from '@/components/locations/LowestPriceText';
import { OpenStateText } from '@/components/locations/OpenStateText';
import { motion, radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLocationSummary } from '@/hooks/finder/useLocationSummary';
import { openDirections } from '@/store/deviceActions';

import { overlayStyle } from './overlayStyle';

/** At a font scale of 1. The buttons stack when both do not fit. */
const MIN_BUTTON_WIDTH = 120;

const { damping, stiffness, mass } = motion.spring;
const ENTERING_ANIMATION = FadeInDown.springify().damping(damping).stiffness(stiffness).mass(mass);

type SelectedLocationCardProps = {
  location: Location;
  onOpenDetails: (location: Location) => void;
  onClose: () => void;
  /** Rendered below the buttons. */
  children?: ReactNode;
};

/** Scrolls when large text makes it taller than the space below the search controls. */
export function SelectedLocationCard({
  location,
  onOpenDetails,
  onClose,
  children,
}: SelectedLocationCardProps): ReactElement {
  const { distance, lowestPrice, hasBorderBadge } = useLocationSummary(location);
  const isNarrow = useIsNarrowWindow();
  const buttonStyle = {
    flexGrow: 1,
    flexBasis: MIN_BUTTON_WIDTH * useWindowDimensions().fontScale,
    paddingHorizontal: spacing.xs,
  };
  useAnnouncement(`${location.name} selected`);

  return (
    <Animated.View entering={ENTERING_ANIMATION} onAccessibilityEscape={onClose} style={[overlayStyle, styles.card]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          {!isNarrow && <LocationIcon kind={location.kind} />}
          <View style={styles.text}>
            <AppText variant="heading" role="heading" numberOfLines={2} style={styles.name}>
              {location.name}
            </AppText>
            <View style={styles.detailLabels}>
              {hasBorderBadge && <Badge label="Border" tone="warning" />}
              <AppText variant="caption">
                {distance ?? `${location.city}, ${location.region}`}
                {lowestPrice && ' · '}
                {lowestPrice && <LowestPriceText price={lowestPrice} />}
              </AppText>
            </View>
            <OpenStateText location={location} detailKind="today_hours" />
          </View>
        </View>
        <View style={styles.buttons}>
          <Button
            label="Directions"
            icon="directions"
            variant="secondary"
            onPress={() => openDirections(location)}
            style={buttonStyle}
          />
          <Button label="Details" onPress={() => onOpenDetails(location)} style={buttonStyle} />
        </View>
        {children}
        <View style={styles.closeButton}>
          <IconButton icon="close" accessibilityLabel="Close" variant="plain" onPress={onClose} />
        </View>
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, borderRadius: radii.card },
  content: { gap: spacing.md, padding: spacing.lg },
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  name: { marginRight: spacing.xxl, fontSize: 18, lineHeight: 23 },
  detailLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  closeButton: { position: 'absolute', top: 6, right: spacing.xs },
});
