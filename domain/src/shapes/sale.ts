import { z } from 'zod';
import {
  FREE_LIMITS,
  MAX_LENGTH,
  MAX_PHOTOS,
  MAX_SALE_DAYS,
  PREMIUM_LIMITS,
} from '../rules/limits';
import {
  clockTimeSchema,
  dateSchema,
  idSchema,
  instantSchema,
  latSchema,
  lngSchema,
  numberFromText,
  textSchema,
} from './fields';

export const SALE_KINDS = [
  'yard',
  'garage',
  'estate',
  'rummage',
  'tag',
  'moving',
  'community',
] as const;
export type SaleKind = (typeof SALE_KINDS)[number];

export const VISIBILITIES = ['private', 'public', 'release10am'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const saleDaySchema = z
  .object({ date: dateSchema, start: clockTimeSchema, end: clockTimeSchema })
  .refine(({ start, end }) => start < end, { path: ['end'], error: 'End after the start.' });
export type SaleDay = z.infer<typeof saleDaySchema>;

export const saleDaysSchema = z
  .array(saleDaySchema)
  .min(1, 'Add at least one day.')
  .max(MAX_SALE_DAYS, `Use at most ${MAX_SALE_DAYS} days.`)
  .refine(days => new Set(days.map(day => day.date)).size === days.length, 'List each date once.')
  .overwrite(days => [...days].sort((a, b) => (a.date < b.date ? -1 : 1)));

export const photoUrlsSchema = z
  .array(z.string().max(500))
  .max(MAX_PHOTOS, `Use at most ${MAX_PHOTOS} photos.`);

/** A sale as one viewer may see it. */
export const saleSchema = z.object({
  id: idSchema,
  ownerId: idSchema.nullable(),
  kind: z.enum(SALE_KINDS),
  source: z.enum(['listing', 'contributed', 'detected']),
  title: z.string(),
  description: z.string(),
  address: z.string(),
  lat: latSchema,
  lng: lngSchema,
  geohash: z.string(),
  timeZone: z.string(),
  /** The point is rounded for this viewer. */
  approximate: z.boolean(),
  days: z.array(saleDaySchema),
  /** The cover comes first. */
  photoUrls: z.array(z.string()),
  /** Counts the photos that are locked for this viewer too. */
  photoCount: z.int(),
  visibility: z.enum(VISIBILITIES),
  releaseAt: instantSchema.nullable(),
  eventId: idSchema.nullable(),
  status: z.enum(['draft', 'live', 'ended', 'removed']),
  ratingSum: z.int(),
  ratingCount: z.int(),
  createdAt: instantSchema,
});
export type Sale = z.infer<typeof saleSchema>;

/** A sale as its owner sees it. A draft has no pin yet. */
export const ownSaleSchema = saleSchema.extend({
  lat: latSchema.nullable(),
  lng: lngSchema.nullable(),
  geohash: z.string().nullable(),
  timeZone: z.string().nullable(),
  streetPhotoUrl: z.string().nullable(),
});
export type OwnSale = z.infer<typeof ownSaleSchema>;

export const hasPin = <Candidate extends Sale | OwnSale>(
  sale: Candidate,
): sale is Candidate & Sale => sale.lat !== null;

const editableSaleSchema = z.object({
  kind: z.enum(SALE_KINDS),
  title: textSchema(MAX_LENGTH.title).trim().min(1, 'Enter a title.'),
  description: textSchema(MAX_LENGTH.description),
  address: textSchema(MAX_LENGTH.address).trim().min(1, 'Enter an address.'),
  lat: latSchema.nullable(),
  lng: lngSchema.nullable(),
  days: saleDaysSchema,
  photoUrls: photoUrlsSchema,
  /** One of `photoUrls`. */
  streetPhotoUrl: z.string().max(500).nullable(),
  visibility: z.enum(VISIBILITIES),
  eventId: idSchema.nullable(),
});

export const saleChangeSchema = editableSaleSchema.partial();
export type SaleChange = z.infer<typeof saleChangeSchema>;

/** Sending the same `id` again makes no second sale. Without a pin the sale is a draft. */
export const newSaleSchema = saleChangeSchema.extend({
  ...editableSaleSchema.pick({ kind: true, title: true, address: true, days: true }).shape,
  id: idSchema.optional(),
  source: z.enum(['listing', 'contributed']).default('listing'),
});
export type NewSale = z.infer<typeof newSaleSchema>;

export const defaultVisibility = (source: NewSale['source']): Visibility =>
  source === 'contributed' ? 'private' : 'public';

export const radiusMiSchema = z.number().positive().max(PREMIUM_LIMITS.radiusMi);

export const saleSearchSchema = z.object({
  lat: numberFromText(latSchema),
  lng: numberFromText(lngSchema),
  radiusMi: numberFromText(radiusMiSchema).default(FREE_LIMITS.radiusMi),
  /** Today at the center, when left out. */
  date: dateSchema.optional(),
  q: textSchema(MAX_LENGTH.keyword).trim().optional(),
});
export type SaleSearch = z.infer<typeof saleSearchSchema>;

export const searchResultSchema = z.object({ sales: z.array(saleSchema), truncated: z.boolean() });
export type SearchResult = z.infer<typeof searchResultSchema>;

export const saleTapSchema = z.object({ kind: z.enum(['view', 'directions']) });
export type SaleTap = z.infer<typeof saleTapSchema>;

export const listingStatSchema = z.object({
  date: dateSchema,
  views: z.int(),
  stars: z.int(),
  directions: z.int(),
});
export type ListingStat = z.infer<typeof listingStatSchema>;
