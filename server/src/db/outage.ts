// SQLSTATE classes for a lost connection, a deadlock, exhausted resources and a shutdown.
const PASSING_STATES = /^(08|40|53|57)...$/;
const NETWORK_CODES =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives these no code.
const DRIVER_MESSAGES = /^Connection terminated|is not queryable$|^timeout exceeded when trying/;

/** Whether the same query is likely to work a little later. */
export const isDatabaseOutage = (error: unknown): boolean => {
  const { code = '', message } = error as NodeJS.ErrnoException;
  return PASSING_STATES.test(code) || NETWORK_CODES.test(code) || DRIVER_MESSAGES.test(message);
};
