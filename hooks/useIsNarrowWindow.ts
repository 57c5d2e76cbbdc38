import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;

/** True on a small phone, and on any phone whose text is large enough to leave as little room. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}
