// Draws the app's icons from one outline. Run `node scripts/icons.js` after changing it.
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {root} from './shell.js';

const BRAND = '#0077C8';
const GRID = 24;
// A speech bubble with a cross cut out.
const OUTLINE =
  'M7,2h10a5,5 0 0 1 5,5v7a5,5 0 0 1 -5,5h-6l-3.9,3.4q-1.1,0.8 -1.1,-0.5v-3a5,5 0 0 1 -4,-4.9v-7a5,5 0 0 1 5,-5z' +
  'M11.1,5.8q-0.7,0 -0.7,0.7v2.4h-2.4q-0.7,0 -0.7,0.7v1.8q0,0.7 0.7,0.7h2.4v2.4q0,0.7 0.7,0.7h1.8q0.7,0 0.7,-0.7v-2.4h2.4q0.7,0 0.7,-0.7v-1.8q0,-0.7 -0.7,-0.7h-2.4v-2.4q0,-0.7 -0.7,-0.7z';

const ANDROID = path.join(
  root,
  'apps/mobile/android/app/src/main/res/drawable',
);
const IOS = path.join(
  root,
  'apps/mobile/ios/TelehealthGuidance/Images.xcassets',
);

const vectorDrawable = ({
  dp,
  margin,
}) => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${dp}dp"
  android:height="${dp}dp"
  android:viewportWidth="${GRID + 2 * margin}"
  android:viewportHeight="${GRID + 2 * margin}">
  <group android:translateX="${margin}" android:translateY="${margin}">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="${OUTLINE}" />
  </group>
</vector>
`;

const picture = ({pixels, margin}) => {
  const side = GRID + 2 * margin;
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${-margin} ${-margin} ${side} ${side}">
        <path fill="#FFFFFF" fill-rule="evenodd" d="${OUTLINE}"/>
      </svg>`,
    ),
  );
};

await Promise.all([
  // A launcher may crop an adaptive icon to the middle 66 of its 108 dp.
  writeFile(`${ANDROID}/logo.xml`, vectorDrawable({dp: 108, margin: 14})),
  writeFile(
    `${ANDROID}/ic_notification.xml`,
    vectorDrawable({dp: 24, margin: 0}),
  ),
  // The App Store refuses an icon with an alpha channel.
  picture({pixels: 1024, margin: 5})
    .flatten({background: BRAND})
    .toFile(`${IOS}/AppIcon.appiconset/icon.png`),
  ...[2, 3].map((scale) =>
    picture({pixels: 110 * scale, margin: 0}).toFile(
      `${IOS}/Logo.imageset/logo@${scale}x.png`,
    ),
  ),
]);
