import { MAX_PHOTO_BYTES, MAX_PHOTOS } from '@saturhaul/domain';
import type { FastifyRequest } from 'fastify';
import { requireUser } from '../../auth/access';
import { readMultipartForm } from '../../http/multipartForm';
import { refusalFor } from '../../http/refusal';
import { storePhoto } from '../../photos/store';
import type { Services } from '../../services';
import { text } from '../text';
import type { ListingForm } from './values';

const { listingForm: words } = text;

const LIMITS = { files: 200, fileSize: MAX_PHOTO_BYTES, fields: 200, fieldSize: 100_000 };

const keptPhotos = (fields: URLSearchParams): string[] =>
  fields.getAll('photo').filter(photo => !fields.has('remove', photo));

/** Reads the form and stores its new photos, for as long as the sale has room for them. */
export const readListingForm = async (
  services: Services,
  request: FastifyRequest,
): Promise<ListingForm> => {
  const { id: userId } = requireUser(request);
  const added: string[] = [];
  const refusals: string[] = [];

  const fields = await readMultipartForm(
    request,
    LIMITS,
    async ({ name, bytes }, earlierFields) => {
      const refusePhoto = (cause: string) => refusals.push(words.photoRefused(name, cause));
      if (!bytes || keptPhotos(earlierFields).length + added.length >= MAX_PHOTOS) {
        return refusePhoto(bytes ? words.tooManyPhotos : words.photoTooLarge);
      }
      return storePhoto(services, userId, bytes).then(
        photo => added.push(photo),
        error => refusePhoto(refusalFor(error).message),
      );
    },
  );

  return {
    values: Object.fromEntries(fields),
    errors: refusals.length ? { photoUrls: refusals.join(' ') } : {},
    photos: [...keptPhotos(fields), ...added],
    unsaved: true,
  };
};
