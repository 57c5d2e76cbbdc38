import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { colors, gradients, tones } from './theme';

extend([a11yPlugin]);

const MINIMUM_CONTRAST = 4.5;

/** Returns the opaque colour of `layers` drawn over the screen, bottom layer first. */
function compositeLayers(...layers: string[]) {
  return layers.reduce((bottomColor, layer) => {
    const bottom = bottomColor.toRgb();
    const top = colord(layer).toRgb();
    const blendChannel = (channel: 'r' | 'g' | 'b') => top[channel] * top.a + bottom[channel] * (1 - top.a);
    return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') });
  }, colord(colors.screenBackground));
}

const SURFACES = {
  'a card': [colors.cardBackground],
  'a raised control on an overlay': [colors.overlayBackground, colors.raisedBackground],
  'the header glow': [gradients.headerGlow[0]],
  'the pickup card': [gradients.readyCard[0]],
};
const TEXT_COLORS = [
  'textHeading',
  'textBody',
  'textSecondary',
  'textMuted',
  'textLink',
  'money',
  'success',
  'danger',
] as const;

it.each(Object.entries(SURFACES))('every text colour is readable on %s', (_name, layers) => {
  const surface = compositeLayers(...layers);

  expect(TEXT_COLORS.filter((name) => surface.contrast(colors[name]) < MINIMUM_CONTRAST)).toEqual([]);
});

it.each(Object.entries(tones))('the %s tone is readable on a card', (_name, { foreground, background }) => {
  expect(compositeLayers(colors.cardBackground, background).contrast(colors[foreground])).toBeGreaterThanOrEqual(
    MINIMUM_CONTRAST,
  );
});

it.each([
  ['textOnAction', 'action'],
  ['textOnBright', 'success'],
  ['textOnBright', 'borderLocation'],
] as const)('%s is readable on %s', (text, fill) => {
  expect(colord(colors[text]).contrast(colors[fill])).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
});
