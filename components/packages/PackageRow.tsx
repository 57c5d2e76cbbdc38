import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, cardStyle, Divider, Icon, IconTile, Touchable } from '@/components/core';
import { spacing } from '@/constants/theme';
import { CARRIER_NAMES } from '@/lib/carriers';
import { getPackageTitle, type ListedPackage } from '@/lib/packageList';
import { useLocationById } from '@/store/knownLocations';

import { STATUS_APPEARANCE } from './statusAppearance';

type PackageRowProps = { listedPackage: ListedPackage; updateTimeLabel: string };

export const PackageRow = memo(function PackageRow({ listedPackage, updateTimeLabel }: PackageRowProps): ReactElement {
  const { trackingNumber, carrier, locationId, status } = listedPackage;
  const { label, tone, icon } = STATUS_APPEARANCE[status];
  const title = getPackageTitle(listedPackage);
  const numberLine = `${CARRIER_NAMES[carrier]} · ${trackingNumber}`;
  const locationName = useLocationById(locationId)?.name ?? 'Pickup location';
  const rejectionReason = status === 'rejected' ? listedPackage.rejectionReason : null;

  return (
    <Touchable
      accessibilityLabel={[title, label, rejectionReason, locationName, updateTimeLabel, numberLine]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.push(`/package/${trackingNumber}`)}
      style={[cardStyle, styles.card]}
    >
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.fill}>
          <View style={styles.titleLine}>
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <Badge label={label} tone={tone} />
          </View>
          <AppText variant="caption">{numberLine}</AppText>
        </View>
      </View>
      {rejectionReason !== null && (
        <AppText variant="caption" color="danger">
          {rejectionReason}
        </AppText>
      )}
      <Divider />
      <View style={styles.footer}>
        <Icon name="storefront" size={16} color="textMuted" />
        <AppText variant="caption" numberOfLines={2} style={styles.fill}>
          {locationName}
        </AppText>
        <AppText variant="caption">{updateTimeLabel}</AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, marginHorizontal: spacing.screen, marginBottom: spacing.md, paddingVertical: 14 },
  summary: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.sm },
  title: { flexGrow: 1, flexBasis: 80 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
