import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, FormLayout, NavigationBar, Screen } from '@/components/core';
import { spacing } from '@/constants/theme';
import { useSignedInRedirect } from '@/hooks/account/useSignedInRedirect';
import { goBack } from '@/services/navigation';

type AuthScreenProps = { title: string; subtitle: string; footer: ReactNode; children: ReactNode };

/** The frame of a form that signs the user in. It leaves the auth screens once a session starts. */
export function AuthScreen({ title, subtitle, footer, children }: AuthScreenProps): ReactElement {
  useSignedInRedirect();

  return (
    <Screen glowHeight={220}>
      <NavigationBar onBack={() => goBack('/welcome')} />
      <FormLayout footer={footer}>
        <View style={styles.header}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{subtitle}</AppText>
        </View>
        {children}
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, marginBottom: spacing.xs },
});
