import { newSaleSchema } from '@saturhaul/domain';
import { z } from 'zod';
import { getValidPin } from '../../libs/utils/pin.utils';
import type { Posting } from '../../types/posting.types';

export const PAST_DATES_ERROR = 'pastDates';

const { title, address, days, description, kind, visibility, eventId } =
  newSaleSchema.required().shape;

/** Extends the server's rules: the pin must be valid, and one day must be `minDate` or later. */
export const createPostingSchema = (minDate: string): z.ZodType<Posting, Posting> =>
  z
    .object({
      title,
      address,
      pin: z.custom<Posting['pin']>(),
      days: days.refine(list => list.some(({ date }) => date >= minDate), PAST_DATES_ERROR),
      description,
      photos: z.custom<Posting['photos']>(),
      streetPhotoUri: z.string().nullable(),
      kind,
      visibility,
      eventId,
    })
    .refine(posting => getValidPin(posting) !== null, { path: ['pin'] });
