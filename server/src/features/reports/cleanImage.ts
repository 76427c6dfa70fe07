import {Refusal} from '../../shared/refusals/Refusal';

// Cameras sold as 50 megapixels make slightly more.
const MAX_MEGAPIXELS = 51;
const JPEG_QUALITY = 92;

const refuseAsDamaged = () => {
  throw new Refusal(400, 'file_damaged', {field: 'file'});
};

const clean = async (bytes: Buffer) => {
  const {default: sharp} = await import('sharp');
  sharp.cache(false);
  const image = sharp(bytes, {failOn: 'error', limitInputPixels: false});
  const {width, height, format, exif, xmp, iptc, comments} = await image
    .metadata()
    .catch(refuseAsDamaged);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal(413, 'image_too_large', {field: 'file', values: {limit: MAX_MEGAPIXELS}});
  }
  // A PNG may keep its tags after the pixels, where the header does not show them.
  const hasLateTags =
    format === 'png' && ['eXIf', 'iTXt', 'zTXt', 'tEXt'].some(chunk => bytes.includes(chunk));
  if (exif || xmp || iptc || comments || hasLateTags) {
    return image
      .autoOrient()
      .keepIccProfile()
      .jpeg({quality: JPEG_QUALITY, force: false})
      .toBuffer()
      .catch(refuseAsDamaged);
  }
  // With nothing to remove it stays byte for byte. Reaching its last pixel proves that it is whole.
  await image
    .extract({left: width - 1, top: height - 1, width: 1, height: 1})
    .raw()
    .toBuffer()
    .catch(refuseAsDamaged);
  return bytes;
};

let lastTurn: Promise<unknown> = Promise.resolve();

/** Turns a photo upright and drops its tags. One at a time, since a decoded photo is large. */
export const cleanImage = (bytes: Buffer) => {
  const cleaned = lastTurn.then(() => clean(bytes));
  lastTurn = Promise.allSettled([cleaned]).then(() => {});
  return cleaned;
};
