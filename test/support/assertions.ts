import assert from 'node:assert/strict';
import { errorBodySchema } from '@saturhaul/domain';

/** Checks an answer's status and error format, and its code and field where they are given. */
export const assertRefused = (
  answer: { status: number; body: unknown },
  status: number,
  expected: { code?: string; field?: string } = {},
) => {
  assert.equal(answer.status, status, JSON.stringify(answer.body));
  const { error } = errorBodySchema.parse(answer.body);
  assert.deepEqual(error, { ...error, ...expected });
};
