import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { LOGO_SHAPES, LOGO_VIEW_BOX } from '@/constants/logo';

type LogoProps = { size: number };

export function Logo({ size }: LogoProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={LOGO_VIEW_BOX} aria-hidden>
      {LOGO_SHAPES.map(({ path, fill }) => (
        <Path key={path} d={path} fill={fill} />
      ))}
    </Svg>
  );
}
