import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  ErrorState,
  NavigationBar,
  Screen,
  ScreenScroll,
  Skeleton,
  SkeletonBlock,
} from '@/components/core';
import { radii, spacing } from '@/constants/theme';
import type { PackageLoadState } from '@/hooks/packages/usePackageLoadState';
import { goBack } from '@/services/navigation';
import { refreshPackages } from '@/store/packages';
import { useCurrentUser } from '@/store/session';

import { PackageSignInPrompt } from './PackageSignInPrompt';

type PackageFallbackProps = { loadState: PackageLoadState };

const SKELETON_CARD_HEIGHTS = [208, 140, 116, 112];

/** Shown instead of a package screen when the package is not on the device. */
export function PackageFallback({ loadState }: PackageFallbackProps): ReactElement {
  const user = useCurrentUser();

  return (
    <Screen>
      <NavigationBar onBack={() => goBack('/packages')} />
      {user ? (
        <ScreenScroll>
          {loadState === 'loading' && (
            <Skeleton accessibilityLabel="Loading package" style={styles.skeleton}>
              {SKELETON_CARD_HEIGHTS.map((height) => (
                <SkeletonBlock key={height} height={height} radius={radii.card} />
              ))}
            </Skeleton>
          )}
          {loadState === 'failed' && <ErrorState title="Couldn’t load this package" onRetry={refreshPackages} />}
          {loadState === 'loaded' && (
            <EmptyState
              icon="search-off"
              title="Package not found"
              message="It was deleted, or it belongs to another account."
            >
              <Button label="See your packages" onPress={() => router.dismissTo('/packages')} />
            </EmptyState>
          )}
        </ScreenScroll>
      ) : (
        <PackageSignInPrompt />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
