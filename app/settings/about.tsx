import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, ListRow, Logo, NavigationBar, Screen, ScreenScroll } from '@/components/core';
import { RowGroup } from '@/components/profile/RowGroup';
import { DATA_CREDITS } from '@/constants/dataCredits';
import { spacing } from '@/constants/theme';
import { APP_VERSION } from '@/services/appVersion';
import { goBack } from '@/services/navigation';
import { openExternalUrl } from '@/store/deviceActions';

export default function AboutRoute(): ReactElement {
  return (
    <Screen glowHeight={220}>
      <NavigationBar title="About" onBack={() => goBack('/profile')} />
      <ScreenScroll>
        <View style={styles.header}>
          <Logo size={72} />
          <AppText variant="title" role="heading" style={styles.appName}>
            Holdpoint
          </AppText>
          <AppText variant="secondary">Version {APP_VERSION}</AppText>
        </View>
        <RowGroup title="Data credits">
          {DATA_CREDITS.map(({ name, description, url }) => (
            <ListRow
              key={name}
              leading={null}
              title={name}
              subtitle={description}
              trailing={<Icon name="open-in-new" size={20} color="textLink" />}
              onPress={() => openExternalUrl(url, 'Couldn’t open that page.')}
            />
          ))}
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingVertical: spacing.lg },
  appName: { marginTop: spacing.md },
});
