import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import {type LogoStyle, drawLogo} from './icons/drawLogo';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Okolica/Images.xcassets';

const SQUARE: LogoStyle = {scale: 0.64, cornerRadius: 0};
const ROUNDED: LogoStyle = {scale: 0.64, cornerRadius: 22};
const ROUND: LogoStyle = {scale: 0.6, cornerRadius: 50};

const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const ANDROID_IMAGES = [
  {type: 'mipmap', name: 'ic_launcher', sizeDp: 48, style: ROUNDED},
  {type: 'mipmap', name: 'ic_launcher_round', sizeDp: 48, style: ROUND},
  // A launcher shows the middle 72 dp of an adaptive icon.
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    sizeDp: 108,
    style: {scale: 0.4},
  },
  {type: 'drawable', name: 'ic_notification', sizeDp: 24, style: {scale: 0.92}},
  {type: 'drawable', name: 'launch_logo', sizeDp: 120, style: ROUNDED},
];

interface IosImage {
  idiom: string;
  sizePt: number;
  scale: number;
}

function listRetinaImages(idiom: string, sizePt: number): IosImage[] {
  return [2, 3].map(scale => ({idiom, sizePt, scale}));
}

async function writeLogo(
  style: LogoStyle,
  sizePx: number,
  outputPath: string,
): Promise<void> {
  const image = sharp(Buffer.from(drawLogo(style, sizePx)));
  await mkdir(path.dirname(outputPath), {recursive: true});
  // The App Store refuses an icon with an alpha channel.
  await (style === SQUARE ? image.removeAlpha() : image).toFile(outputPath);
}

async function writeAndroidImages(): Promise<void> {
  for (const [density, pixelRatio] of Object.entries(ANDROID_DENSITIES)) {
    for (const {type, name, sizeDp, style} of ANDROID_IMAGES) {
      const outputPath = `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`;
      await writeLogo(style, sizeDp * pixelRatio, outputPath);
    }
  }
}

async function writeIosImageSet(
  setName: string,
  style: LogoStyle,
  images: IosImage[],
): Promise<void> {
  const outputDirectory = path.join(IOS_ASSET_DIRECTORY, setName);
  const entries = [];
  for (const {idiom, sizePt, scale} of images) {
    const filename = `${sizePt}@${scale}x.png`;
    await writeLogo(
      style,
      sizePt * scale,
      path.join(outputDirectory, filename),
    );
    entries.push({
      filename,
      idiom,
      scale: `${scale}x`,
      size: setName.endsWith('.appiconset') ? `${sizePt}x${sizePt}` : undefined,
    });
  }
  const contents = {images: entries, info: {author: 'xcode', version: 1}};
  await writeFile(
    path.join(outputDirectory, 'Contents.json'),
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

await writeAndroidImages();
await writeIosImageSet('AppIcon.appiconset', SQUARE, [
  ...[20, 29, 40, 60].flatMap(sizePt => listRetinaImages('iphone', sizePt)),
  {idiom: 'ios-marketing', sizePt: 1024, scale: 1},
]);
await writeIosImageSet(
  'LaunchLogo.imageset',
  ROUNDED,
  listRetinaImages('universal', 120),
);
