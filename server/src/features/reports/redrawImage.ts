import sharp, {type Metadata, type Sharp} from 'sharp';

import {Refusal} from '../../shared/refusals/Refusal';

// Cameras sold as 50 megapixels make slightly more.
const MAX_MEGAPIXELS = 51;
// A progressive picture cannot be decoded a strip at a time.
const MAX_PROGRESSIVE_MEGAPIXELS = 25;
// An A4 page at 360 dots an inch. Turning a picture holds all of it in memory.
const KEPT_PIXELS = 4096 * 3072;

const refuseAsDamaged = () => {
  throw new Refusal(400, 'file_damaged', {field: 'file'});
};

const hasTags = ({format, exif, xmp, iptc}: Metadata, bytes: Buffer) =>
  // A PNG may keep its tags after the pixels, where the header does not show them.
  format === 'png'
    ? ['eXIf', 'iTXt', 'zTXt', 'tEXt'].some(chunk => bytes.includes(chunk))
    : Boolean(exif ?? xmp ?? iptc);

const redraw = (image: Sharp, {autoOrient: {width, height}}: Metadata) =>
  image
    .autoOrient()
    .resize({width: Math.ceil(width * Math.min(1, Math.sqrt(KEPT_PIXELS / (width * height))))})
    .keepIccProfile()
    .jpeg({quality: 90, optimiseCoding: false, force: false})
    .toBuffer();

const readLastPixel = (image: Sharp, {width, height}: Metadata) =>
  image
    .extract({left: width - 1, top: height - 1, width: 1, height: 1})
    .raw()
    .toBuffer();

/** Upright and without its tags. Null for a picture that is whole and has nothing to remove. */
export const redrawImage = async (bytes: Buffer) => {
  sharp.cache(false);
  const image = sharp(bytes, {failOn: 'error', limitInputPixels: false});
  const header = await image.metadata().catch(refuseAsDamaged);
  const limit = header.isProgressive ? MAX_PROGRESSIVE_MEGAPIXELS : MAX_MEGAPIXELS;
  if (header.width * header.height > limit * 1e6) {
    throw new Refusal(413, 'image_too_large', {field: 'file', values: {limit}});
  }
  if (hasTags(header, bytes)) {
    return redraw(image, header).catch(refuseAsDamaged);
  }
  await readLastPixel(image, header).catch(refuseAsDamaged);
  return null;
};
