import type { z } from 'zod';
import { invalid } from '../errors';

/** Checks a form that no route schema covers, and refuses it by its first bad field. */
export const checkFields = <Checked>(schema: z.ZodType<Checked>, fields: unknown): Checked => {
  const { data, error } = schema.safeParse(fields);
  if (error) {
    throw invalid(error.issues[0].path.join('.'), error.issues[0].message);
  }
  return data;
};
