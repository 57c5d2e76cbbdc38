import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { IconButton, ScreenScroll, SearchField, SegmentedControl, TitleBar } from '@/components/core';
import { spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePackageList } from '@/hooks/packages/usePackageList';
import { usePackagePullToRefresh } from '@/hooks/packages/usePackagePullToRefresh';
import { formatRelativeTime } from '@/lib/dates';
import { SEGMENT_LABELS } from '@/lib/packageList';

import { EmptyPackageList } from './EmptyPackageList';
import { PackageOfflineBanner } from './PackageOfflineBanner';
import { PackageRow } from './PackageRow';

const SEGMENT_OPTIONS = (['awaiting', 'history'] as const).map((value) => ({ value, label: SEGMENT_LABELS[value] }));
const ESTIMATED_ROW_HEIGHT = 123;

export function PackageList(): ReactElement {
  const list = usePackageList();
  const now = useCurrentTime();
  const refreshControl = <RefreshControl {...usePackagePullToRefresh()} />;
  const { packages, query, setQuery, segment } = list;

  return (
    <>
      <TitleBar title="Packages">
        {query === null ? (
          <IconButton icon="search" accessibilityLabel="Search packages" onPress={() => setQuery('')} />
        ) : (
          <IconButton icon="close" accessibilityLabel="Close search" onPress={() => setQuery(null)} />
        )}
        <IconButton icon="add" variant="primary" accessibilityLabel="Add a package" onPress={list.openAddTracking} />
      </TitleBar>
      <View style={styles.controls}>
        <PackageOfflineBanner hasContent={packages.length > 0} />
        {query !== null && (
          <SearchField autoFocus placeholder="Nickname or number" value={query} onChangeText={setQuery} />
        )}
        <SegmentedControl options={SEGMENT_OPTIONS} value={segment} onChange={list.setSegment} />
      </View>
      {packages.length === 0 ? (
        <ScreenScroll refreshControl={refreshControl}>
          <EmptyPackageList list={list} />
        </ScreenScroll>
      ) : (
        <LegendList
          key={segment}
          data={packages}
          extraData={now}
          keyExtractor={(item) => item.trackingNumber}
          renderItem={({ item }) => (
            <PackageRow listedPackage={item} updateTimeLabel={formatRelativeTime(item.updatedAt, now)} />
          )}
          estimatedItemSize={ESTIMATED_ROW_HEIGHT}
          recycleItems
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.list}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  list: { flex: 1 },
});
