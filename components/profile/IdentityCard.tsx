import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { User } from '@/apis/generated';
import { AppText, Card, Divider, Icon, IconButton, Touchable } from '@/components/core';
import { colors, fonts, radii, spacing } from '@/constants/theme';
import { getInitials } from '@/lib/initials';
import { spellOutCode } from '@/lib/spokenText';
import { copyText } from '@/store/deviceActions';

type IdentityCardProps = { user: User };

const AVATAR_SIZE = 56;

export function IdentityCard({ user: { name, email, customerId } }: IdentityCardProps): ReactElement {
  return (
    <Card>
      <Touchable
        accessibilityLabel={`Edit profile, ${name}, ${email}`}
        onPress={() => router.navigate('/settings/account')}
        style={styles.row}
      >
        <View style={styles.avatar}>
          <AppText variant="heading" color="money" maxFontSizeMultiplier={1}>
            {getInitials(name)}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </AppText>
        </View>
        <Icon name="edit" color="textLink" />
      </Touchable>
      <Divider />
      <View style={styles.row}>
        <View accessible aria-label={`Customer ID ${spellOutCode(customerId)}`} style={styles.text}>
          <AppText variant="label">Customer ID</AppText>
          <AppText variant="heading" color="money" style={styles.customerId}>
            {customerId}
          </AppText>
        </View>
        <IconButton
          icon="content-copy"
          accessibilityLabel="Copy customer ID"
          onPress={() => copyText(customerId, 'Customer ID')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.money,
    backgroundColor: colors.screenBackground,
  },
  text: { flex: 1 },
  customerId: { fontFamily: fonts.bold, letterSpacing: 2.5 },
});
