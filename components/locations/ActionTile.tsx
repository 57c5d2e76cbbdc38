import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText, cardStyle, Icon, Touchable, type IconName } from '@/components/core';
import { colors, radii, spacing } from '@/constants/theme';

const ICON_SIZE = 22;

type ActionTileProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isHighlighted?: boolean;
  isLoading?: boolean;
};

export function ActionTile({ icon, label, onPress, isHighlighted, isLoading = false }: ActionTileProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[cardStyle, styles.tile]}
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
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.notice,
  },
  spinner: { height: ICON_SIZE },
});
