import { readFileSync } from 'node:fs';
import path from 'node:path';
import { brandColors } from '@bavn/app/src/theme/palette';
import sharp from 'sharp';
import { APP_DIRECTORY } from '../paths';

export interface IconStyle {
  /** The mark's width as a fraction of the icon's. */
  markScale: number;
  background?: keyof typeof CORNER_RADII;
  isMonochrome?: boolean;
}

/** The width and height of mark.svg. */
const VIEWBOX_SIZE = 96;
/** The drawing spans y = 18 to 90, so its center is below the viewBox's. */
const MARK_CENTER = { x: 48, y: 52 };
const CORNER_RADII = { square: 0, rounded: 20, circle: 48 };

const markSvg = readFileSync(
  path.join(APP_DIRECTORY, 'src/assets/mark.svg'),
  'utf8',
);

export function renderIcon(sizePx: number, style: IconStyle): Promise<Buffer> {
  const mark = style.isMonochrome
    ? markSvg.replaceAll(brandColors.flame, brandColors.white)
    : markSvg;
  const background = style.background
    ? `<rect width="100%" height="100%" rx="${CORNER_RADII[style.background]}" fill="${brandColors.hero}"/>`
    : '';
  const center = VIEWBOX_SIZE / 2;
  const transform = `translate(${center} ${center}) scale(${style.markScale}) translate(${-MARK_CENTER.x} ${-MARK_CENTER.y})`;
  const image = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${VIEWBOX_SIZE} ${VIEWBOX_SIZE}">${background}<g transform="${transform}">${mark}</g></svg>`,
    ),
  );
  // The App Store rejects an icon that has an alpha channel.
  return (style.background === 'square' ? image.removeAlpha() : image)
    .png()
    .toBuffer();
}
