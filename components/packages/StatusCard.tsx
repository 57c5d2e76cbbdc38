import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, IconTile } from '@/components/core';
import { spacing, tones } from '@/constants/theme';
import type { ListedPackage } from '@/lib/packageList';

import { STATUS_APPEARANCE } from './statusAppearance';

type StatusCardProps = { listedPackage: ListedPackage; onEdit: () => void };

function describeStatus(listedPackage: ListedPackage): { title: string; message: string | null } {
  switch (listedPackage.status) {
    case 'pending':
      return {
        title: 'Pending sync',
        message: 'Saved on this phone. We’ll add it to your account as soon as you’re online.',
      };
    case 'rejected':
      return { title: 'We couldn’t save this package', message: listedPackage.rejectionReason };
    case 'picked_up':
      return { title: 'Picked up', message: 'This package has been collected. It stays here for your records.' };
    case 'returned':
      return {
        title: 'Returned to sender',
        message: 'There’s no fee to pay. Ask the seller for a refund or a new delivery.',
      };
    default:
      return {
        title: 'Expected at the store',
        message: 'Your pickup code and fee appear here once the store checks it in.',
      };
  }
}

/** The summary of a package in any status but arrived, which has `PickupCard`. */
export function StatusCard({ listedPackage, onEdit }: StatusCardProps): ReactElement {
  const { tone, icon } = STATUS_APPEARANCE[listedPackage.status];
  const { title, message } = describeStatus(listedPackage);

  return (
    <Card style={{ backgroundColor: tones[tone].background }}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} />
        <AppText variant="heading" color={tones[tone].foreground} role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="secondary" isCentered>
          {message}
        </AppText>
      </View>
      {listedPackage.status === 'rejected' && <Button label="Fix details" icon="edit" onPress={onEdit} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, padding: spacing.xs },
});
