import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText, cardStyle, Icon, Touchable, type IconName } from '@/components/core';
import { colors, radii, spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

const ICON_SIZE = 22;
/** Fits the longest word of a label at a font scale of 1. */
const MIN_TILE_WIDTH = 86;

type ActionTileProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isHighlighted?: boolean;
  isLoading?: boolean;
};

export function ActionTile({ icon, label, onPress, isHighlighted, isLoading = false }: ActionTileProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const { fontScale } = useWindowDimensions();

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[cardStyle, styles.tile, isNarrow && { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.textLink} style={styles.spinner} />
      ) : (
        <Icon name={icon} size={ICON_SIZE} color={isHighlighted ? 'money' : 'textLink'} />
      )}
      <AppText variant="captionStrong" color={isHighlighted ? 'money' : 'textBody'} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    borderRadius: radii.notice,
  },
  spinner: { height: ICON_SIZE },
});
