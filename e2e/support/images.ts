import { colord } from 'colord';
import sharp from 'sharp';

import type { Size } from '@/types/wallpaper';

export const MARKER_COLOR = '#FF00FF';
export const FILL_COLOR = '#00FFFF';

function renderSvg({ width, height }: Size, shapes: string) {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`),
  );
}

export function createPlainPhoto(background: string) {
  return sharp({ create: { width: 600, height: 800, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/**
 * Returns a JPEG in `FILL_COLOR` with a circle in `MARKER_COLOR`. The circle is centered horizontally and
 * spans 10% to 30% of the height. With `isRotated`, the pixels are stored sideways under an EXIF orientation.
 */
export async function createMarkerPhoto(size: Size, isRotated = false) {
  const circle = `<circle cx="50%" cy="20%" r="${size.height / 10}" fill="${MARKER_COLOR}"/>`;
  const photo = renderSvg(size, `<rect width="100%" height="100%" fill="${FILL_COLOR}"/>${circle}`);
  if (isRotated) photo.rotate(-90).withMetadata({ orientation: 6 });
  return photo.jpeg({ quality: 95, chromaSubsampling: '4:4:4' }).toBuffer();
}

/** Returns a drawn mountain lake that stands for a user's photo. */
export function createLandscapePhoto() {
  const scenery = `
    <rect width="1500" height="1500" fill="url(#sky)"/>
    <circle cx="930" cy="1130" r="520" fill="url(#glow)"/>
    <path d="M0 1180 250 960 400 1060 560 820 720 1040 830 980 1010 1200 1190 930 1500 1200V1501H0Z" fill="#8FA3C7"/>
    <path d="M0 1300 330 1120 520 1280 690 1210 930 1400 1180 1190 1500 1340V1501H0Z" fill="#546E9C"/>
    <path d="M0 1330 310 1340 560 1440 800 1495 1040 1440 1250 1360 1500 1330V1501H0Z" fill="#22405C"/>`;
  const shapes = `
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#2F6FB8"/><stop offset=".5" stop-color="#9CC4E6"/><stop offset=".85" stop-color="#FFE0C2"/>
    </linearGradient>
    <radialGradient id="glow"><stop stop-color="#FFF6DC"/><stop offset="1" stop-color="#FFF6DC" stop-opacity="0"/></radialGradient>
    ${scenery}
    <g transform="translate(0 2250) scale(1 -.5)">${scenery}</g>
    <rect y="1500" width="1500" height="500" fill="#14466E" opacity=".4"/>`;
  return renderSvg({ width: 1500, height: 2000 }, shapes).jpeg({ quality: 95 }).toBuffer();
}

export async function decodeImage(path: string) {
  const { data, info } = await sharp(path).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;

  /** Returns the count and bounding box of the pixels whose channels are all within `tolerance` of `color`. */
  function findColor(color: string, tolerance = 0) {
    const { r, g, b } = colord(color).toRgb();
    const area = { pixelCount: 0, left: width, top: height, right: 0, bottom: 0 };
    for (let index = 0; index < width * height; index++) {
      if ([r, g, b].some((value, channel) => Math.abs(data[index * 3 + channel]! - value) > tolerance)) continue;
      const x = index % width;
      const y = Math.floor(index / width);
      area.pixelCount++;
      area.left = Math.min(area.left, x);
      area.top = Math.min(area.top, y);
      area.right = Math.max(area.right, x + 1);
      area.bottom = y + 1;
    }
    return area;
  }

  function getPixelColor(x: number, y: number) {
    const offset = (y * width + x) * 3;
    return `#${data.toString('hex', offset, offset + 3).toUpperCase()}`;
  }

  return { width, height, findColor, getPixelColor };
}
