// Regenerates the notification sound, icons and launch images of both native projects.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ANDROID_MAIN, APP_DIRECTORY, SOUND_FILE } from '../paths';
import { type IconStyle, renderIcon } from './renderIcon';
import { synthesizeAlarmSound } from './synthesizeAlarmSound';

const LAUNCH_MARK_SIZE = 120;
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const ANDROID_IMAGES: Record<string, IconStyle & { sizeDp: number }> = {
  'mipmap/ic_launcher': { sizeDp: 48, markScale: 0.76, background: 'rounded' },
  'mipmap/ic_launcher_round': {
    sizeDp: 48,
    markScale: 0.72,
    background: 'circle',
  },
  // Launchers mask an adaptive icon to its central 66 dp.
  'mipmap/ic_launcher_foreground': { sizeDp: 108, markScale: 0.5 },
  'drawable/ic_notification': { sizeDp: 24, markScale: 1, isMonochrome: true },
  'drawable/launch_mark': { sizeDp: LAUNCH_MARK_SIZE, markScale: 1 },
};
const IOS_ASSET_CATALOG = 'ios/Bavn/Images.xcassets';
const IOS_ICON_SIZES_PT = [20, 29, 40, 60];
const IOS_SCALES = [2, 3];

async function writeAsset(file: string, content: Uint8Array | string) {
  const absolutePath = path.join(APP_DIRECTORY, file);
  await mkdir(path.dirname(absolutePath), { recursive: true });
  await writeFile(absolutePath, content);
}

async function writeAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    for (const [resource, image] of Object.entries(ANDROID_IMAGES)) {
      await writeAsset(
        `${ANDROID_MAIN}/res/${resource.replace('/', `-${density}/`)}.png`,
        await renderIcon(image.sizeDp * scale, image),
      );
    }
  }
}

async function writeIosImageSet(
  name: string,
  style: IconStyle,
  variants: { idiom: string; sizePt: number; scale: number }[],
): Promise<void> {
  const directory = `${IOS_ASSET_CATALOG}/${name}`;
  const images = [];
  for (const { idiom, sizePt, scale } of variants) {
    const filename = `${sizePt}@${scale}x.png`;
    await writeAsset(
      `${directory}/${filename}`,
      await renderIcon(sizePt * scale, style),
    );
    const size = name.endsWith('.appiconset')
      ? `${sizePt}x${sizePt}`
      : undefined;
    images.push({ filename, idiom, scale: `${scale}x`, size });
  }
  const contents = { images, info: { author: 'xcode', version: 1 } };
  await writeAsset(
    `${directory}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

const sound = synthesizeAlarmSound();
await writeAsset(SOUND_FILE, sound);
await writeAsset(`${ANDROID_MAIN}/res/raw/${path.basename(SOUND_FILE)}`, sound);
await writeAndroidImages();
await writeIosImageSet(
  'AppIcon.appiconset',
  { markScale: 0.76, background: 'square' },
  [
    ...IOS_ICON_SIZES_PT.flatMap(sizePt =>
      IOS_SCALES.map(scale => ({ idiom: 'iphone', sizePt, scale })),
    ),
    { idiom: 'ios-marketing', sizePt: 1024, scale: 1 },
  ],
);
await writeIosImageSet(
  'LaunchMark.imageset',
  { markScale: 1 },
  IOS_SCALES.map(scale => ({
    idiom: 'universal',
    sizePt: LAUNCH_MARK_SIZE,
    scale,
  })),
);
