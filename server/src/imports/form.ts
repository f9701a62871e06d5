import {
  defaultVisibility,
  idSchema,
  MAX_LENGTH,
  saleDaySchema,
  textSchema,
  VISIBILITIES,
} from '@saturhaul/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError, invalid } from '../errors';
import { parseAddress } from '../geocoding/address';
import { hasLocality } from '../geocoding/houses';
import { checkFields } from '../http/checkFields';
import { readMultipartForm, type Upload } from '../http/multipartForm';
import { MAX_SHEET_BYTES } from './sheet/limits';
import { readSheet, type SheetRow } from './sheet/readSheet';
import { SheetProblem } from './sheet/SheetProblem';
import { fileProblems } from './sheet/text';

export const USUAL_HOURS = { start: '08:00', end: '14:00' };

/** An event's id, or its link. */
export const eventLinkSchema = z
  .string()
  .transform(link => /\/e\/([\w-]+)/.exec(link)?.[1] ?? link.trim())
  .refine(id => idSchema.safeParse(id).success, "Paste the event's link, from its Share button.")
  .pipe(idSchema);

export const sharingSchema = z.object({
  visibility: z.enum(VISIBILITIES).default(defaultVisibility('contributed')),
  eventId: eventLinkSchema.optional(),
});
export type Sharing = z.infer<typeof sharingSchema>;

const defaultsSchema = saleDaySchema.safeExtend({
  town: textSchema(MAX_LENGTH.address)
    .trim()
    .pipe(
      z.string().refine(town => hasLocality(parseAddress(town)), 'Enter a town, like Chicago, IL.'),
    ),
});

export interface ImportForm {
  /** Blank fields are left out. */
  fields: Record<string, string | undefined>;
  upload?: Upload;
}

export const readImportForm = async (request: FastifyRequest): Promise<ImportForm> => {
  let upload: Upload | undefined;
  // The review page sends a sheet's rows back as one field, larger than the sheet was.
  const limits = {
    files: 1,
    fileSize: MAX_SHEET_BYTES,
    fields: 10,
    fieldSize: 3 * MAX_SHEET_BYTES,
  };
  const fields = await readMultipartForm(request, limits, file => (upload = file));
  return { fields: Object.fromEntries([...fields].filter(([, value]) => value.trim())), upload };
};

/** The rows of the uploaded file, or of the text pasted in its place. */
export const rowsInForm = async ({ fields, upload }: ImportForm): Promise<SheetRow[]> => {
  const defaults = checkFields(defaultsSchema, { ...USUAL_HOURS, town: '', ...fields });
  if (!upload === !fields.pasted) {
    throw invalid('file', upload ? fileProblems.twoSources : fileProblems.missing);
  }
  const field = upload ? 'file' : 'pasted';
  const bytes = upload ? upload.bytes : Buffer.from(fields.pasted ?? '');
  if (!bytes || bytes.length > MAX_SHEET_BYTES) {
    throw new ApiError(413, 'too_large', fileProblems.tooLarge, field);
  }
  return readSheet(bytes, defaults).catch(error => {
    throw error instanceof SheetProblem ? invalid(field, error.message) : error;
  });
};
