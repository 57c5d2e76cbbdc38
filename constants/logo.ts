export type LogoShape = { path: string; fill: string };

/** Square, so one size sets both dimensions. The pin fills the height. */
export const LOGO_VIEW_BOX = '0 0 100 100';

/** SVG paths in paint order: the pin, then the package's top, left and right faces. The app icons are generated from them. */
export const LOGO_SHAPES: readonly LogoShape[] = [
  {
    path: 'M50 0C27.9 0 10 17.6 10 39.4C10 62.6 35.4 87.9 47.2 98.9A4.1 4.1 0 0 0 52.8 98.9C64.6 87.9 90 62.6 90 39.4C90 17.6 72.1 0 50 0Z',
    fill: '#0066FF',
  },
  { path: 'M50 17L70.4 27.8L50 38.6L29.6 27.8Z', fill: '#FFE399' },
  { path: 'M28.2 31L48.2 41.6V65L28.2 54.4Z', fill: '#F4C300' },
  { path: 'M71.8 31L51.8 41.6V65L71.8 54.4Z', fill: '#D9A400' },
];
