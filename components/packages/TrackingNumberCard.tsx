import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Carrier } from '@/apis/generated';
import { AppText, Card, Divider, Icon, Touchable } from '@/components/core';
import { sizes, spacing } from '@/constants/theme';
import { buildTrackingUrl, CARRIER_NAMES } from '@/lib/carriers';
import { spellOutCode } from '@/lib/spokenText';
import { copyText, openExternalUrl } from '@/store/deviceActions';

type TrackingNumberCardProps = { carrier: Carrier; trackingNumber: string };

export function TrackingNumberCard({ carrier, trackingNumber }: TrackingNumberCardProps): ReactElement {
  const trackingUrl = buildTrackingUrl(carrier, trackingNumber);
  const linkLabel = `Track on ${CARRIER_NAMES[carrier]}`;

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={`Copy tracking number, ${CARRIER_NAMES[carrier]} ${spellOutCode(trackingNumber)}`}
        onPress={() => copyText(trackingNumber, 'Tracking number')}
        style={styles.row}
      >
        <View style={styles.label}>
          <AppText variant="caption">
            {carrier === 'Other' ? 'Tracking number' : `${CARRIER_NAMES[carrier]} tracking number`}
          </AppText>
          <AppText variant="bodyStrong">{trackingNumber}</AppText>
        </View>
        <Icon name="content-copy" color="textLink" />
      </Touchable>
      {trackingUrl !== null && (
        <>
          <Divider />
          <Touchable
            role="link"
            accessibilityLabel={linkLabel}
            onPress={() => openExternalUrl(trackingUrl, 'Couldn’t open the tracking page.')}
            style={styles.row}
          >
            <AppText variant="bodyStrong" color="textLink" style={styles.label}>
              {linkLabel}
            </AppText>
            <Icon name="open-in-new" color="textLink" />
          </Touchable>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  label: { flex: 1 },
});
