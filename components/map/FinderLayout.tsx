import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/theme';
import type { Finder } from '@/hooks/finder/useFinder';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

import { FinderHeader } from './FinderHeader';
import { LocationMap } from './LocationMap';

/** With the filter chips. The header is shorter during a search, but the camera then moves for the full header. */
const MIN_HEADER_HEIGHT = 122;

type FinderLayoutProps = { finder: Finder; children: ReactNode };

/** Draws the search controls over the map. Any other view, given as `children`, covers the map. */
export function FinderLayout({ finder, children }: FinderLayoutProps): ReactElement {
  const [headerSize, onHeaderLayout] = useMeasuredSize();
  const topInset = Math.max(headerSize.height, useSafeAreaInsets().top + MIN_HEADER_HEIGHT);

  return (
    <View style={styles.opaque}>
      {finder.hasMap && <LocationMap finder={finder} topInset={topInset} />}
      {/* Flattening this view only while it is transparent would reparent the search field and drop its focus. */}
      <View collapsable={false} style={finder.activeView === 'map' ? styles.transparent : styles.opaque}>
        <FinderHeader finder={finder} onLayout={onHeaderLayout} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  opaque: { flex: 1, backgroundColor: colors.screenBackground },
  transparent: { pointerEvents: 'box-none' },
});
