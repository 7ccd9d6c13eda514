// Writes the app icons, launch marks and notification icon of both platforms from sled-mark.svg.
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {Resvg} from '@resvg/resvg-js';
import {PNG} from 'pngjs';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const IOS_DIRECTORY = 'ios/Kufe/Images.xcassets';
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const ANDROID_NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';

const COBALT = '#1F4FE0';
const WHITE = '#FFFFFF';
const MARK_SIZE = 24;
const LAUNCH_MARK_SIZE_PT = 112;
const LEGACY_ICON_SIZES_PX = {mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192};
const PNG_COLOR_TYPE_RGB = 2;

// `markScale` is the mark's share of the icon's width; `cornerRadius` is in the mark's units.
const SQUARE_ICON = {markScale: 0.8, cornerRadius: 0};
const ROUNDED_ICON = {markScale: 0.78, cornerRadius: 5.4};
const ROUND_ICON = {markScale: 0.74, cornerRadius: 12};
// Launchers show at least the central 66 dp of an adaptive icon's 108 dp.
const ADAPTIVE_MARK_SCALE = 0.5;

const markSvg = readFileSync(path.join(import.meta.dirname, 'sled-mark.svg'), 'utf8');
const [, markPathData] = markSvg.match(/ d="([^"]+)"/);
const [, strokeWidth] = markSvg.match(/stroke-width="([^"]+)"/);

function writeResource(relativePath, content) {
  const filePath = path.join(REPOSITORY_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(filePath, content);
}

function renderIcon({markScale, cornerRadius}, sizePx) {
  const inset = (MARK_SIZE * (1 - markScale)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="${COBALT}"/>
    <path d="${markPathData}" transform="translate(${inset} ${inset}) scale(${markScale})"
      fill="none" stroke="${WHITE}" stroke-width="${strokeWidth}" stroke-linecap="round"/>
  </svg>`;
  return new Resvg(svg, {fitTo: {mode: 'width', value: sizePx}}).render().asPng();
}

function createVectorDrawable({sizeDp, markScale, background = ''}) {
  return `<vector ${ANDROID_NAMESPACE}
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${MARK_SIZE}"
    android:viewportHeight="${MARK_SIZE}">${background}
    <group
        android:pivotX="${MARK_SIZE / 2}"
        android:pivotY="${MARK_SIZE / 2}"
        android:scaleX="${markScale}"
        android:scaleY="${markScale}">
        <path
            android:pathData="${markPathData}"
            android:strokeColor="${WHITE}"
            android:strokeLineCap="round"
            android:strokeWidth="${strokeWidth}" />
    </group>
</vector>
`;
}

function writeAssetContents(assetName, images) {
  const contents = {images, info: {author: 'xcode', version: 1}};
  writeResource(
    `${IOS_DIRECTORY}/${assetName}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

function writeIosResources() {
  // The App Store rejects an icon that has an alpha channel.
  const icon = PNG.sync.read(renderIcon(SQUARE_ICON, 1024));
  writeResource(
    `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    PNG.sync.write(icon, {colorType: PNG_COLOR_TYPE_RGB}),
  );
  writeAssetContents('AppIcon.appiconset', [
    {filename: 'AppIcon.png', idiom: 'universal', platform: 'ios', size: '1024x1024'},
  ]);

  const launchImages = [];
  for (const scale of [2, 3]) {
    const filename = `LaunchMark@${scale}x.png`;
    const image = renderIcon(ROUNDED_ICON, LAUNCH_MARK_SIZE_PT * scale);
    writeResource(`${IOS_DIRECTORY}/LaunchMark.imageset/${filename}`, image);
    launchImages.push({filename, idiom: 'universal', scale: `${scale}x`});
  }
  writeAssetContents('LaunchMark.imageset', launchImages);
}

function writeAndroidDrawables() {
  const radius = ROUNDED_ICON.cornerRadius;
  const edge = (MARK_SIZE - 2 * radius).toFixed(1);
  const arc = `a${radius} ${radius} 0 0 1`;
  const roundedSquare =
    `M${radius} 0h${edge}${arc} ${radius} ${radius}v${edge}${arc} -${radius} ${radius}` +
    `h-${edge}${arc} -${radius} -${radius}v-${edge}${arc} ${radius} -${radius}z`;
  const drawables = {
    ic_launcher_foreground: {sizeDp: 108, markScale: ADAPTIVE_MARK_SCALE},
    ic_notification: {sizeDp: MARK_SIZE, markScale: 1},
    launch_mark: {
      sizeDp: LAUNCH_MARK_SIZE_PT,
      markScale: ROUNDED_ICON.markScale,
      background: `\n    <path android:fillColor="${COBALT}" android:pathData="${roundedSquare}" />`,
    },
  };
  for (const [name, options] of Object.entries(drawables)) {
    writeResource(`${ANDROID_DIRECTORY}/drawable/${name}.xml`, createVectorDrawable(options));
  }
}

function writeAndroidLauncherIcons() {
  writeResource(
    `${ANDROID_DIRECTORY}/values/ic_launcher_background.xml`,
    `<resources>\n    <color name="ic_launcher_background">${COBALT}</color>\n</resources>\n`,
  );
  const adaptiveIcon = `<adaptive-icon ${ANDROID_NAMESPACE}>
    <background android:drawable="@color/ic_launcher_background" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
`;
  const icons = {ic_launcher: ROUNDED_ICON, ic_launcher_round: ROUND_ICON};
  for (const [name, icon] of Object.entries(icons)) {
    writeResource(`${ANDROID_DIRECTORY}/mipmap-anydpi-v26/${name}.xml`, adaptiveIcon);
    // Android 7 predates adaptive icons.
    for (const [density, sizePx] of Object.entries(LEGACY_ICON_SIZES_PX)) {
      writeResource(`${ANDROID_DIRECTORY}/mipmap-${density}/${name}.png`, renderIcon(icon, sizePx));
    }
  }
}

writeIosResources();
writeAndroidDrawables();
writeAndroidLauncherIcons();
