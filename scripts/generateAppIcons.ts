/** Writes the app icon, launch image and native colours of both platforms from the theme. */
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { logoMark } from '../src/components/logoMark';
import { colours } from '../src/theme';

const IOS_IMAGES = 'ios/Panto/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const XML_HEADER = `<?xml version="1.0" encoding="utf-8"?>
<!-- Written by scripts/generateAppIcons.ts. -->`;

/** A square with the mark at its centre. */
interface MarkLayout {
  /** In pixels for a PNG, and in dp for a vector drawable. */
  size: number;
  /** The mark's width as a fraction of `size`. */
  markFraction: number;
  colour: string;
}

/** Returns the square's edge length and the mark's offset, in the units of the mark's path. */
function getViewport(markFraction: number): { edge: number; left: number; top: number } {
  const edge = Math.round(logoMark.width / markFraction);
  return { edge, left: (edge - logoMark.width) / 2, top: (edge - logoMark.height) / 2 };
}

function renderSvg({ size, markFraction, colour }: MarkLayout): Buffer {
  const { edge, left, top } = getViewport(markFraction);
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="${-left} ${-top} ${edge} ${edge}">
    <path d="${logoMark.path}" fill="none" stroke="${colour}"
      stroke-width="${logoMark.strokeWidth}" stroke-linecap="round" />
  </svg>`);
}

function renderVectorDrawable({ size, markFraction, colour }: MarkLayout): string {
  const { edge, left, top } = getViewport(markFraction);
  return `${XML_HEADER}
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp"
    android:height="${size}dp"
    android:viewportWidth="${edge}"
    android:viewportHeight="${edge}">
    <group android:translateX="${left}" android:translateY="${top}">
        <path
            android:pathData="${logoMark.path}"
            android:strokeColor="${colour}"
            android:strokeLineCap="round"
            android:strokeWidth="${logoMark.strokeWidth}" />
    </group>
</vector>
`;
}

async function writeIosImages(): Promise<void> {
  // The App Store refuses an icon with an alpha channel.
  await sharp(renderSvg({ size: 1024, markFraction: 0.72, colour: colours.inverseText }))
    .flatten({ background: colours.accent })
    .toFile(`${IOS_IMAGES}/AppIcon.appiconset/AppIcon.png`);
  for (const scale of [2, 3]) {
    await sharp(renderSvg({ size: 160 * scale, markFraction: 0.9, colour: colours.accent })).toFile(
      `${IOS_IMAGES}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    );
  }
}

async function writeAndroidResources(): Promise<void> {
  // Android masks both drawables to a circle of two thirds of their size.
  await writeFile(
    `${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`,
    renderVectorDrawable({ size: 108, markFraction: 0.48, colour: colours.inverseText }),
  );
  await writeFile(
    `${ANDROID_RESOURCES}/drawable/launch_mark.xml`,
    renderVectorDrawable({ size: 288, markFraction: 0.5, colour: colours.accent }),
  );
  await writeFile(
    `${ANDROID_RESOURCES}/values/colors.xml`,
    `${XML_HEADER}
<resources>
  <color name="accent">${colours.accent}</color>
  <color name="screen">${colours.screen}</color>
</resources>
`,
  );
}

Promise.all([writeIosImages(), writeAndroidResources()]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
