import sharp from 'sharp';

import {Refusal} from '../../shared/refusals/Refusal';

const MAX_MEGAPIXELS = 25;
/** Over 300 dots an inch, at the size at which A4 prints each. */
const SIZES = {logo: {width: 300, height: 240}, signature: {width: 720, height: 180}};

export type PictureKind = keyof typeof SIZES;

const refuseAsDamaged = () => {
  throw new Refusal(400, 'file_damaged', {field: 'file'});
};

/** A small, upright JPEG on white, without its tags or the blank paper around it. */
export const fitPicture = async ({kind, bytes}: {kind: PictureKind; bytes: Buffer}) => {
  const image = sharp(bytes, {failOn: 'error', limitInputPixels: false});
  const {width, height} = await image.metadata().catch(refuseAsDamaged);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal(413, 'image_too_large', {field: 'file', values: {limit: MAX_MEGAPIXELS}});
  }
  let picture = await image
    .autoOrient()
    .flatten({background: 'white'})
    .resize(1440, 1440, {fit: 'inside'})
    .png()
    .toBuffer()
    .catch(refuseAsDamaged);
  if (kind === 'signature') {
    // Photographed paper is grey. Most of the picture is paper, so near its mean becomes white.
    const {channels} = await sharp(picture).stats();
    const gains = channels.map(({mean}) => 255 / Math.max(0.85 * mean, 64));
    picture = await sharp(picture)
      .linear(
        gains,
        gains.map(() => 0),
      )
      .toBuffer();
  }
  const trimmed = await sharp(picture)
    .trim({background: 'white'})
    .toBuffer()
    .catch(() => picture);
  return sharp(trimmed)
    .resize({...SIZES[kind], fit: 'inside'})
    .jpeg({quality: 88})
    .toBuffer();
};
