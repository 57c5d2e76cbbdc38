import { colors } from '@/constants/theme';

export const mapColors = {
  markerOutline: '#FFFFFF',
  borderLocationHalo: 'rgba(244, 195, 0, 0.24)',
  attributionBackground: 'rgba(15, 19, 28, 0.8)',
} as const;

/** Darkens the map behind the status bar and the search field. */
export const mapHeaderGradient = ['rgba(15, 19, 28, 0.9)', colors.screenBackgroundClear] as const;

/** The bottom edge of the map, which must stay uncovered: Apple and Google draw their logos there. */
export const MAP_ATTRIBUTION_HEIGHT = 28;
