import type { ReactElement } from 'react';

import type { Coordinates } from '@/lib/coordinates';
import type { MapCamera } from '@/lib/mapCamera';

export type MapMarker = Coordinates & {
  /** Changes whenever the coordinates or the appearance of `view` change, so a renderer may cache by it. */
  key: string;
  /** A fixed-size view, drawn with its centre on the coordinates. It handles no presses itself. */
  view: ReactElement;
  zIndex: number;
  accessibilityLabel: string;
  /** Absent on a marker that is not a button. */
  onPress?: () => void;
};

/** A north-up, untilted map that fills its parent and zooms between `MIN_ZOOM` and `MAX_ZOOM`. */
export type MapRendererProps = {
  /** The camera at mount. Each later object, compared by identity, moves the map once. */
  cameraTarget: MapCamera;
  /** False when the user prefers reduced motion: the map then jumps to `cameraTarget`. */
  isCameraAnimated: boolean;
  markers: MapMarker[];
  /** Height in points that other views cover at the bottom edge. The Mapbox logo goes above it. */
  bottomInset: number;
  /** Called when a gesture or a move to `cameraTarget` has ended. */
  onCameraChange: (camera: MapCamera) => void;
  /** Called for a press on the base map, never for a press on a marker. */
  onPress: () => void;
};
