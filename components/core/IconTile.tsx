import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, type Tone, tones } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

type IconTileProps = { icon: IconName; tone: Tone };

export function IconTile({ icon, tone }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
