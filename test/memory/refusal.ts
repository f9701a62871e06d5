import { PlanRefusal } from '@saturhaul/domain';
import { ZodError } from 'zod';

export class Refusal extends Error {
  constructor(readonly status: number, readonly code: string) {
    super(`Refused: ${code}`);
  }
}

export const refuse = (status: number, code: string): never => {
  throw new Refusal(status, code);
};

export const answerTo = (error: unknown) => {
  if (error instanceof ZodError) {
    const [{ path, message }] = error.issues;
    return {
      status: 400,
      data: { error: { code: 'invalid_input', message, field: path.join('.') } },
    };
  }
  if (error instanceof Refusal || error instanceof PlanRefusal) {
    return { status: error.status, data: { error: { code: error.code, message: error.message } } };
  }
  throw error;
};
