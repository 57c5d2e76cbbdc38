// The app's colours as opaque values, for emails and web pages.
export const COLORS = {
  screen: '#0F131C',
  glow: '#0A3372',
  card: '#191C25',
  cardBorder: '#2B2E37',
  raised: '#22262E',
  heading: '#F8F7FF',
  body: '#DFE2EF',
  secondary: '#C2C6D8',
  muted: '#9DA2B4',
  action: '#0066FF',
  onAction: '#FFFFFF',
  money: '#FFE399',
  link: '#B3C5FF',
  danger: '#FFB4AB',
};

export const FONT_FAMILY = 'Inter, -apple-system, BlinkMacSystemFont, Segoe UI, Roboto, Helvetica, Arial, sans-serif';
