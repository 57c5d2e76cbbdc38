import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, type IconName, Touchable } from '@/components/core';
import { TAB_ROLE } from '@/constants/accessibility';
import { colors, radii, spacing } from '@/constants/theme';
import { isArrivedPackage } from '@/lib/packageFees';
import { usePackageStore } from '@/store/packages';

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'map', label: 'Map', icon: 'map' },
  { routeName: 'packages', label: 'Packages', icon: 'inventory' },
  { routeName: 'profile', label: 'Profile', icon: 'person' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const arrivedCount = usePackageStore(({ packages }) => packages.filter(isArrivedPackage).length);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'activeTab' : 'textSecondary';
        const hasBadge = routeName === 'packages' && arrivedCount > 0;

        return (
          <Touchable
            key={routeName}
            role={TAB_ROLE}
            accessibilityLabel={hasBadge ? `${label}, ${arrivedCount} ready for pickup` : label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={icon} size={24} color={color} />
            <AppText variant="badge" color={color} maxFontSizeMultiplier={1.4}>
              {label}
            </AppText>
            {hasBadge && (
              <View style={styles.badge}>
                <AppText variant="badge" color="textOnBright" maxFontSizeMultiplier={1.2}>
                  {arrivedCount > 99 ? '99+' : arrivedCount}
                </AppText>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.screenBackground,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '54%',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
});
