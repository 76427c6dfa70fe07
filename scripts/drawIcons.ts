import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import sharp from 'sharp';

import {colors, gradients} from '../src/shared/theme/colors';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Turnwell/Images.xcassets';
const WEB = 'web/public';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const SIDE = 100;

const mark = await readFile('assets/images/mark.svg', 'utf8');
const wordmark = await readFile('assets/images/wordmark.svg', 'utf8');

/** Centres a drawing across the picture, in a square of the given size. */
const centred = (drawing: string, size: number, color: string, top = (SIDE - size) / 2) =>
  drawing.replace(
    '<svg ',
    `<svg x="${(SIDE - size) / 2}" y="${top}" width="${size}" height="${size}" color="${color}" `,
  );

const picture = (content: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIDE} ${SIDE}">${content}</svg>`;

const tile = (corner: number, markSize: number) =>
  picture(`
<linearGradient id="ground" x1="0" y1="1" x2="1" y2="0">
  ${gradients.start.stops.map((color, offset) => `<stop offset="${offset}" stop-color="${color}"/>`).join('')}
</linearGradient>
<rect width="${SIDE}" height="${SIDE}" rx="${corner}" fill="url(#ground)"/>
${centred(mark, markSize, colors.inverse)}`);

const roundedIcon = tile(30, 66);
const squareIcon = tile(0, 64);
const bareMark = (size: number) => picture(centred(mark, size, colors.inverse));
const launchLogo = picture(
  centred(roundedIcon, 48, colors.ink, 10) + centred(wordmark, 84, colors.ink, 36),
);

const save = async (path: string, content: string | Buffer) => {
  await mkdir(dirname(path), {recursive: true});
  await writeFile(path, content);
};

const draw = async (path: string, svg: string, pixels: number) => {
  const image = sharp(
    Buffer.from(svg.replace('<svg ', `<svg width="${pixels}" height="${pixels}" `)),
  );
  // The App Store refuses an icon with an alpha channel.
  await save(
    path,
    await (svg === squareIcon ? image.removeAlpha() : image).png({compressionLevel: 9}).toBuffer(),
  );
};

await Promise.all([
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => [
    draw(`${ANDROID}/mipmap-${density}/ic_launcher.png`, roundedIcon, 48 * scale),
    draw(`${ANDROID}/mipmap-${density}/ic_launcher_round.png`, tile(50, 60), 48 * scale),
    // A launcher shows at most the middle two thirds of an adaptive icon.
    draw(`${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`, bareMark(42), 108 * scale),
    draw(`${ANDROID}/mipmap-${density}/ic_launcher_background.png`, tile(0, 0), 108 * scale),
    draw(`${ANDROID}/drawable-${density}/ic_notification.png`, bareMark(96), 24 * scale),
    draw(`${ANDROID}/drawable-${density}/launch_logo.png`, launchLogo, 200 * scale),
  ]),
  draw(`${IOS}/AppIcon.appiconset/icon-1024.png`, squareIcon, 1024),
  ...[2, 3].map(scale =>
    draw(`${IOS}/LaunchLogo.imageset/logo@${scale}x.png`, launchLogo, 200 * scale),
  ),
  save(`${WEB}/favicon.svg`, `${roundedIcon}\n`),
  draw(`${WEB}/favicon-48.png`, roundedIcon, 48),
  draw(`${WEB}/apple-touch-icon.png`, squareIcon, 180),
  draw(`${WEB}/icon-192.png`, roundedIcon, 192),
  draw(`${WEB}/icon-512.png`, roundedIcon, 512),
  draw(`${WEB}/icon-maskable-512.png`, tile(0, 52), 512),
  draw(`${WEB}/badge-96.png`, bareMark(90), 96),
]);
