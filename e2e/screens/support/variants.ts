import type { Language } from '@bavn/protocol';
import type { ViewportSize } from '@playwright/test';
import type { Phone } from '../../support/Phone';

export interface Variant {
  /** For example `da-dark-320-large`. */
  name: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  viewport: ViewportSize;
  fontScale: number;
}

const VARIANT_NAME_PATTERN = /^(da|en)-(light|dark)-(320|390)(-large)?$/;
const LARGE_FONT_SCALE = 2;

function parseVariant(name: string): Variant {
  const match = VARIANT_NAME_PATTERN.exec(name);
  if (!match) {
    throw new Error(`Variant "${name}" must match ${VARIANT_NAME_PATTERN}`);
  }
  const [, language, colorScheme, width, largeSuffix] = match;
  return {
    name,
    language: language as Language,
    colorScheme: colorScheme as Variant['colorScheme'],
    viewport:
      width === '320'
        ? { width: 320, height: 568 }
        : { width: 390, height: 844 },
    fontScale: largeSuffix ? LARGE_FONT_SCALE : 1,
  };
}

/** The variant in which phones open and scenes are reached. */
export const BASE_VARIANT = parseVariant('en-light-390');

/** The second has the other color scheme and the least room. */
export const TEST_VARIANTS = [BASE_VARIANT, parseVariant('da-dark-320-large')];

export const SCREENSHOT_VARIANTS = (
  process.env.VARIANTS?.split(',') ?? [
    'en-light-390',
    'en-light-390-large',
    'en-dark-320',
    'da-dark-320-large',
    'da-light-320',
    'da-dark-390',
  ]
).map(parseVariant);

/** A resize takes a frame each for the event, the render, `onLayout` and its render. */
const LAYOUT_FRAME_COUNT = 4;

/** Changes the running app in place, and waits for its layout and animations. */
export async function applyVariant(phone: Phone, variant: Variant) {
  const { language, colorScheme, viewport, fontScale } = variant;
  await Promise.all([
    phone.page.setViewportSize(viewport),
    phone.page.emulateMedia({ colorScheme }),
    phone.updateDevice({ locale: `${language}-DK`, fontScale }),
  ]);
  await phone.page.evaluate(async frameCount => {
    await document.fonts.ready;
    for (let index = 0; index < frameCount; index++) {
      await new Promise(requestAnimationFrame);
    }
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
  }, LAYOUT_FRAME_COUNT);
}
