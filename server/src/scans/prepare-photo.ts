import { MAX_PHOTO_PIXELS } from '@medq/core';
import sharp from 'sharp';
import { ApiError } from '../http/errors';

/** Small print needs enlarging to be read, and beyond the upper size reading only gets slower. */
const LONG_EDGE = { min: 1200, max: 2400 };
const SHADOW_BLUR = 20;
const MIN_EDGE = 16;

const NOT_A_PHOTO = 'That file is not a photo that we can read. Use a JPEG, PNG or WebP picture.';

/** Checked before sharp sees the file, so that its SVG, PDF and TIFF decoders never run on an upload. */
function isPhotoFormat(file: Buffer): boolean {
  const start = file.toString('latin1', 0, 12);
  return start.startsWith('\xFF\xD8\xFF') || start.startsWith('\x89PNG') || /^RIFF.{4}WEBP$/s.test(start);
}

async function greyPixels(file: Buffer) {
  const { width, height } = await sharp(file, { limitInputPixels: false }).metadata();
  if (width * height > MAX_PHOTO_PIXELS)
    throw new ApiError(413, 'too_large', `A photo can have at most ${MAX_PHOTO_PIXELS / 1e6} megapixels.`);
  const edge = Math.min(Math.max(width, height, LONG_EDGE.min), LONG_EDGE.max);
  return sharp(file, { limitInputPixels: MAX_PHOTO_PIXELS, autoOrient: true })
    .flatten({ background: 'white' })
    .resize(edge, edge, { fit: 'inside' })
    .extend({ top: MIN_EDGE, bottom: MIN_EDGE, left: MIN_EDGE, right: MIN_EDGE, extendWith: 'copy' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
}

/**
 * Makes a photo upright by its EXIF tag, grey and evenly lit: dividing it by its own blur takes out shadows. The
 * function it returns gives that picture turned by some degrees.
 */
export async function preparePhoto(file: Buffer): Promise<(degrees: number) => Promise<Buffer>> {
  if (!isPhotoFormat(file)) throw new ApiError(422, 'not_an_image', NOT_A_PHOTO);
  const { data, info } = await greyPixels(file).catch((error: unknown) => {
    throw error instanceof ApiError ? error : new ApiError(422, 'not_an_image', NOT_A_PHOTO);
  });
  const raw = { width: info.width, height: info.height, channels: 1 } as const;
  const light = await sharp(data, { raw }).blur(SHADOW_BLUR).greyscale().raw().toBuffer();
  const even = new Uint8ClampedArray(data.length);
  for (let pixel = 0; pixel < data.length; pixel++) even[pixel] = (255 * data[pixel]!) / (light[pixel]! || 1);
  return (degrees) =>
    sharp(even, { raw }).rotate(degrees).toColourspace('b-w').png({ compressionLevel: 1 }).toBuffer();
}
