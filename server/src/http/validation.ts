import type { FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';
import { invalid } from '../errors';

const { localeError } = z.locales.en();

// A schema's own message is written for the form's field. Zod's are generic, so they name it.
const nameTheField: z.core.$ZodErrorMap = issue => {
  const field = issue.path?.join('.') || 'body';
  return issue.input === undefined ? `${field} is missing.` : `${field}: ${localeError(issue)}.`;
};

/** For a union, the first issue of any branch with a field that the request contains. */
const findMostSpecificIssue = (issue: z.core.$ZodIssue): z.core.$ZodIssue => {
  const fieldIssue =
    issue.code === 'invalid_union' &&
    issue.errors.flat().find(({ path, input }) => path.length > 0 && input !== undefined);
  return fieldIssue ? { ...fieldIssue, path: [...issue.path, ...fieldIssue.path] } : issue;
};

/** Bad input is a 400 whose `field` is a dotted path, such as `days.0.end`. */
export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  input => {
    const { data, error } = schema.safeParse(input ?? undefined, {
      error: nameTheField,
      reportInput: true,
    });
    if (!error) {
      return { value: data };
    }
    const { path, message } = findMostSpecificIssue(error.issues[0]);
    return { error: invalid(path.join('.') || 'body', message) };
  };

/** Route options for a long list of sales, which `viewSale` has already shaped field by field. */
export const UNCHECKED_ANSWER = {
  serializerCompiler: (): ((answer: unknown) => string) => JSON.stringify,
};
