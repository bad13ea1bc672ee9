/** Renders every PNG in assets/icons. Run it from the repository root: `npx tsx scripts/generate-icons.ts`. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

type Gradient = readonly [top: string, bottom: string];

interface Bar {
  centerX: number;
  centerY: number;
  rotationDegrees: number;
}

interface IconVariant {
  fileName: string;
  pixelSize: number;
  /** Scale of the artwork around the canvas center. 1 fits the iOS icon grid. */
  scale: number;
  artwork: string;
  /** Omitted for a transparent image. */
  background?: Gradient;
}

const OUTPUT_DIRECTORY = 'assets/icons';
const CANVAS_SIZE = 1024;
/** Twice the 72 DPI at which sharp renders one SVG unit as one pixel. */
const RASTER_DPI = 144;
const CANVAS_BOUNDS = `x="${-CANVAS_SIZE / 2}" y="${-CANVAS_SIZE / 2}" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}"`;

const BAR_WIDTH = 684;
const BAR_HEIGHT = 288;
const BAR_RADIUS = 92;
const SILHOUETTE_GAP = 22;

// The origin is the canvas center.
const FRONT_BAR: Bar = { centerX: -10, centerY: 194, rotationDegrees: -2 };
const MIDDLE_BAR: Bar = { centerX: 24, centerY: 8, rotationDegrees: 3 };
const BACK_BAR: Bar = { centerX: -12, centerY: -174, rotationDegrees: -7 };

const ORANGE: Gradient = ['#FF9A3C', '#E8690B'];
const GREEN: Gradient = ['#3CC878', '#1F9D55'];
const BLUE: Gradient = ['#5C8DFF', '#3D6DF2'];

/** Keeps the artwork inside the adaptive icon's safe zone, a 66 dp circle on a 108 dp layer. */
const ADAPTIVE_ICON_SCALE = 0.6;

function drawGradient(id: string, [top, bottom]: Gradient): string {
  return `<linearGradient id="${id}" x2="0" y2="1">
    <stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/>
  </linearGradient>`;
}

function formatTransform({ centerX, centerY, rotationDegrees }: Bar): string {
  return `transform="translate(${centerX} ${centerY}) rotate(${rotationDegrees})"`;
}

function drawBar(bar: Bar, paintAttributes: string): string {
  return `<rect x="${-BAR_WIDTH / 2}" y="${-BAR_HEIGHT / 2}" width="${BAR_WIDTH}" height="${BAR_HEIGHT}"
    rx="${BAR_RADIUS}" ${formatTransform(bar)} ${paintAttributes}/>`;
}

function drawCheckMark(color: string): string {
  return `<path d="M-98 4 L-32 68 L100 -66" fill="none" stroke="${color}" stroke-width="64"
    stroke-linecap="round" stroke-linejoin="round" ${formatTransform(FRONT_BAR)}/>`;
}

function drawShadedBar(id: string, bar: Bar, gradient: Gradient): string {
  return `${drawGradient(id, gradient)}
    <clipPath id="${id}-outline">${drawBar(bar, '')}</clipPath>
    <g filter="url(#shadow)">${drawBar(bar, `fill="url(#${id})"`)}</g>
    <g clip-path="url(#${id}-outline)">${drawBar(bar, 'fill="none" stroke="url(#highlight)" stroke-width="12"')}</g>`;
}

function drawShadedArtwork(back: Gradient, middle: Gradient, front: Gradient, checkColor: string): string {
  return `<filter id="shadow" filterUnits="userSpaceOnUse" color-interpolation-filters="sRGB" ${CANVAS_BOUNDS}>
      <feDropShadow dx="0" dy="4" stdDeviation="16" flood-opacity="0.22"/>
    </filter>
    <linearGradient id="highlight" x2="0" y2="0.4">
      <stop stop-color="#FFFFFF" stop-opacity="0.4"/><stop offset="1" stop-color="#FFFFFF" stop-opacity="0"/>
    </linearGradient>
    ${drawShadedBar('back', BACK_BAR, back)}
    ${drawShadedBar('middle', MIDDLE_BAR, middle)}
    ${drawShadedBar('front', FRONT_BAR, front)}
    ${drawCheckMark(checkColor)}`;
}

/** Android reads only the alpha channel, so gaps separate the bars and the check mark is a cutout. */
function drawSilhouette(): string {
  const bars = [BACK_BAR, MIDDLE_BAR, FRONT_BAR].map(
    (bar) => drawBar(bar, `stroke="#000000" stroke-width="${SILHOUETTE_GAP * 2}"`) + drawBar(bar, 'fill="#FFFFFF"'),
  );
  // A blur followed by a threshold rounds the sharp corners that the gaps leave.
  return `<filter id="round" color-interpolation-filters="sRGB">
      <feGaussianBlur stdDeviation="10"/>
      <feComponentTransfer><feFuncA type="linear" slope="20" intercept="-15"/></feComponentTransfer>
    </filter>
    <mask id="silhouette">${bars.join('')}${drawCheckMark('#000000')}</mask>
    <g filter="url(#round)"><rect ${CANVAS_BOUNDS} fill="#FFFFFF" mask="url(#silhouette)"/></g>`;
}

function drawIcon({ artwork, background, scale }: IconVariant): string {
  const backgroundLayer = background
    ? `${drawGradient('background', background)}<rect ${CANVAS_BOUNDS} fill="url(#background)"/>`
    : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">
    <g transform="translate(${CANVAS_SIZE / 2} ${CANVAS_SIZE / 2})">
      ${backgroundLayer}<g transform="scale(${scale})">${artwork}</g>
    </g>
  </svg>`;
}

async function writeIcon(variant: IconVariant): Promise<void> {
  // The silhouette's threshold filter removes antialiasing; downsampling a larger raster restores it.
  const raster = await sharp(Buffer.from(drawIcon(variant)), { density: RASTER_DPI }).toBuffer();
  const image = sharp(raster).resize(variant.pixelSize, variant.pixelSize, { kernel: 'mitchell' });
  // App Store Connect rejects an app icon that has an alpha channel.
  const output = variant.background ? image.removeAlpha() : image;
  await output.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, variant.fileName));
}

function listVariants(): IconVariant[] {
  const color = drawShadedArtwork(ORANGE, GREEN, BLUE, '#FFFFFF');
  const grayscale = drawShadedArtwork(
    ['#909090', '#707070'],
    ['#C4C4C4', '#A0A0A0'],
    ['#FFFFFF', '#E4E4E4'],
    '#000000',
  );
  const silhouette = drawSilhouette();

  return [
    { fileName: 'ios-light.png', pixelSize: 1024, scale: 1, artwork: color, background: ['#FFFFFF', '#ECEEF2'] },
    // iOS draws its own background behind the dark icon.
    { fileName: 'ios-dark.png', pixelSize: 1024, scale: 1, artwork: color },
    // iOS maps the luminance of an opaque grayscale image to the user's tint.
    { fileName: 'ios-tinted.png', pixelSize: 1024, scale: 1, artwork: grayscale, background: ['#000000', '#000000'] },
    { fileName: 'android-foreground.png', pixelSize: 1024, scale: ADAPTIVE_ICON_SCALE, artwork: color },
    { fileName: 'android-monochrome.png', pixelSize: 1024, scale: ADAPTIVE_ICON_SCALE, artwork: silhouette },
    // Android 12 and later mask the splash image, so the artwork stays inside the inscribed circle.
    { fileName: 'splash.png', pixelSize: 1024, scale: 1, artwork: color },
    // A status bar icon is 24 dp with 2 dp of padding; 96 px is its xxxhdpi size.
    { fileName: 'notification.png', pixelSize: 96, scale: 1.16, artwork: silhouette },
  ];
}

async function generateIcons(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all(listVariants().map(writeIcon));
}

void generateIcons();
