import sharp, { type Sharp } from 'sharp';

import { LOGO_SHAPES, LOGO_VIEW_BOX } from '@/constants/logo';

import { readPackageFile, writeProjectFile } from './files';

const ICON_SIZE = 1024;
const NOTIFICATION_ICON_SIZE = 96;
const SVG_BASE_DENSITY = 72;

/** Android launchers may mask everything outside the central circle of 66 of an adaptive icon's 108 dp. */
const ADAPTIVE_LOGO_SCALE = 52 / 108;

const COLOR_LOGO = LOGO_SHAPES.map(({ path, fill }) => `<path d="${path}" fill="${fill}"/>`).join('');

/** Android tints these icons from their alpha channel, so the package's faces are holes in the pin. */
const MONOCHROME_LOGO = `<path d="${LOGO_SHAPES.map(({ path }) => path).join('')}" fill="white" fill-rule="evenodd"/>`;

const ICON_BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="#0B2759"/>
    <stop offset="1" stop-color="#0F131C"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#background)"/>`;

/** `logoScale` is the logo's height as a fraction of `size`. */
function renderIcon(logo: string, size: number, logoScale: number, background = ''): Sharp {
  const logoSize = size * logoScale;
  const offset = (size - logoSize) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
      ${background}
      <svg x="${offset}" y="${offset}" width="${logoSize}" height="${logoSize}" viewBox="${LOGO_VIEW_BOX}">${logo}</svg>
    </svg>`;
  return sharp(Buffer.from(svg.trim()));
}

function renderMapboxLogo(pixelRatio: number): Sharp {
  const svg = readPackageFile('mapbox-gl/src/css/svg/mapboxgl-ctrl-logo.svg');
  return sharp(Buffer.from(svg), { density: SVG_BASE_DENSITY * pixelRatio });
}

async function generateImages(): Promise<void> {
  const images = {
    // App Store Connect rejects an icon that has an alpha channel.
    icon: renderIcon(COLOR_LOGO, ICON_SIZE, 0.72, ICON_BACKGROUND).removeAlpha(),
    'adaptive-icon': renderIcon(COLOR_LOGO, ICON_SIZE, ADAPTIVE_LOGO_SCALE),
    'adaptive-icon-monochrome': renderIcon(MONOCHROME_LOGO, ICON_SIZE, ADAPTIVE_LOGO_SCALE),
    'notification-icon': renderIcon(MONOCHROME_LOGO, NOTIFICATION_ICON_SIZE, 22 / 24),
    // Android 12 and later mask the splash icon to a circle two thirds of its width.
    'splash-icon': renderIcon(COLOR_LOGO, ICON_SIZE, 0.62),
    'mapbox-logo': renderMapboxLogo(1),
    'mapbox-logo@2x': renderMapboxLogo(2),
    'mapbox-logo@3x': renderMapboxLogo(3),
  };
  for (const [name, image] of Object.entries(images)) {
    writeProjectFile(`assets/images/${name}.png`, await image.png({ compressionLevel: 9 }).toBuffer());
  }
}

void generateImages();
