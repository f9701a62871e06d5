import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, PHOTO_EDGE_PX, thumbnailOf } from '@saturhaul/domain';
import sharp from 'sharp';
import { ApiError } from '../errors';
import type { Services } from '../services';
import { photoBase } from './urls';

const THUMBNAIL_EDGE_PX = 480;
const MAX_MEGAPIXELS = 120;
const UNUSED_PHOTO_DAYS = 7;
// Formats such as SVG can ask for any amount of work, and no camera makes them.
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff'];

/** sharp writes no metadata unless asked to, so the place where the photo was taken is dropped. */
const toJpeg = (picture: Uint8Array, edge: number): Promise<Buffer> =>
  sharp(picture, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_MEGAPIXELS * 1e6 })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();

const decode = async (upload: Uint8Array): Promise<Buffer | null> => {
  try {
    const { format } = await sharp(upload).metadata();
    return PHOTO_FORMATS.includes(format) ? await toJpeg(upload, PHOTO_EDGE_PX) : null;
  } catch {
    return null;
  }
};

/** Stores an upload as an upright JPEG with a thumbnail, and gives its address. */
export const storePhoto = async (
  { db, clock, settings }: Services,
  ownerId: string,
  upload: Uint8Array,
): Promise<string> => {
  const photo = await decode(upload);
  if (!photo) {
    const message = `That file isn't a picture we can use. Choose a JPEG, PNG or WebP of up to ${MAX_MEGAPIXELS} megapixels.`;
    throw new ApiError(400, 'unusable_photo', message, 'photo');
  }
  const thumbnail = await toJpeg(photo, THUMBNAIL_EDGE_PX);
  const name = `${randomBytes(16).toString('hex')}.jpg`;

  // The row comes first, so that a crash leaves no file that the sweep doesn't know of.
  const keepUnusedUntil = new Date(clock.now() + UNUSED_PHOTO_DAYS * DAY_MS);
  await db.insertInto('photos').values({ name, ownerId, keepUnusedUntil }).execute();
  await Promise.all([
    writeFile(join(settings.PHOTO_DIR, name), photo, { flush: true }),
    writeFile(join(settings.PHOTO_DIR, thumbnailOf(name)), thumbnail, { flush: true }),
  ]);
  return photoBase(settings) + name;
};
