import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

const THIS_CENTURY = /^20/;

export const dateSchema = z.iso
  .date({ error: 'Use a real date, written like 2027-06-12.', abort: true })
  .regex(THIS_CENTURY, 'Use a year from 2000 to 2099.');

export const clockTimeSchema = z.iso.time({
  precision: -1,
  error: 'Use a time written like 08:30.',
});
export const instantSchema = z.iso.datetime({ offset: true });

export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);
export const pointSchema = z.object({ lat: latSchema, lng: lngSchema });

/** A number in a query string or form, where a blank is missing rather than zero. */
export const numberFromText = (number: z.ZodNumber): z.ZodType<number, unknown> =>
  z.preprocess(text => (typeof text === 'string' && text.trim() ? Number(text) : text), number);

/** Text that PostgreSQL can store: it takes no NUL and no half of a surrogate pair. */
export const textSchema = (maxLength: number): z.ZodString =>
  z
    .string()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(text => !/[\0\ud800-\udfff]/u.test(text), 'Remove the unreadable character.');

export const errorBodySchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), field: z.string().optional() }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
