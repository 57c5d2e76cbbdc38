import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Touchable } from '@/components/core';
import { sizes, spacing, textVariants } from '@/constants/theme';
import { usePushSetting } from '@/hooks/account/usePushSetting';

import { ChannelRow } from './ChannelRow';

type PushRowProps = { isOn: boolean; isAvailable: boolean };

const LINK_HIT_SLOP = (sizes.touchTarget - textVariants.caption.lineHeight) / 2;

export function PushRow(props: PushRowProps): ReactElement {
  const { isDenied, changePush } = usePushSetting();

  return (
    <ChannelRow
      channel="push"
      subtitle={isDenied ? undefined : 'Instant app alerts'}
      isOptimistic={!isDenied}
      onChange={changePush}
      {...props}
    >
      {isDenied && (
        <Touchable
          role="link"
          accessibilityLabel="Off in system settings. Open"
          hitSlop={LINK_HIT_SLOP}
          onPress={() => changePush(true)}
          style={styles.link}
        >
          <AppText variant="caption">Off in system settings.</AppText>
          <AppText variant="captionStrong" color="textLink">
            Open
          </AppText>
        </Touchable>
      )}
    </ChannelRow>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
