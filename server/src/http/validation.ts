import type { FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';
import { invalid } from '../errors';

const { localeError } = z.locales.en();

// A schema's own message is written for the form's field. Zod's are generic, so they name it.
const nameTheField: z.core.$ZodErrorMap = issue => {
  const field = issue.path?.join('.') || 'body';
  return issue.input === undefined ? `${field} is missing.` : `${field}: ${localeError(issue)}.`;
};

/** Of a union's branches, the caller meant the one whose fields are all there. */
const mostExact = (issue: z.core.$ZodIssue): z.core.$ZodIssue => {
  const meant =
    issue.code === 'invalid_union' &&
    issue.errors.find(branch => branch.every(({ code }) => code !== 'invalid_type'));
  return meant ? { ...meant[0], path: [...issue.path, ...meant[0].path] } : issue;
};

/** Bad input is a 400 whose `field` is a dotted path, such as `days.0.end`. */
export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  input => {
    const { data, error } = schema.safeParse(input ?? undefined, { error: nameTheField });
    if (!error) {
      return { value: data };
    }
    const { path, message } = mostExact(error.issues[0]);
    return { error: invalid(path.join('.') || 'body', message) };
  };

/** Route options for a long list of sales, which `viewSale` has already shaped field by field. */
export const UNCHECKED_ANSWER = {
  serializerCompiler: (): ((answer: unknown) => string) => JSON.stringify,
};
