import { errorBodySchema } from '@saturhaul/domain';
import { isAxiosError } from 'axios';
import { i18n } from '../libs/i18n';

export interface Failure {
  /** Null when the server gave no answer. */
  status: number | null;
  /** The server's code, `offline` or `unknown`. */
  code: string;
  message: string;
  field?: string;
}

const isFailure = (error: unknown): error is Failure =>
  typeof error === 'object' && error !== null && 'status' in error && 'code' in error;

/** Turns whatever a call threw into something that a screen can show. */
export const toFailure = (error: unknown): Failure => {
  const unknown = { code: 'unknown', message: i18n.t('common.failure.unknown') };
  if (!isAxiosError(error)) {
    return isFailure(error) ? error : { status: null, ...unknown };
  }
  if (!error.response) {
    return { status: null, code: 'offline', message: i18n.t('common.failure.offline') };
  }
  const { status, data } = error.response;
  return { status, ...(errorBodySchema.safeParse(data).data?.error ?? unknown) };
};

/** Whether the same call may succeed later. */
export const isTemporary = ({ status }: Failure): boolean =>
  status === null || status === 401 || status === 429 || status >= 500;
