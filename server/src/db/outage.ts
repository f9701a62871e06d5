// SQLSTATE classes for a lost connection, a deadlock, exhausted resources, a database that accepts
// no connections and a shutdown.
const TRANSIENT_SQLSTATES = /^(08|40|53|55|57)...$/;
const NETWORK_CODES =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives these no code.
const DRIVER_MESSAGES = /^Connection terminated|is not queryable$|^timeout exceeded when trying/;

/** Whether the same query is likely to work a little later. */
export const isDatabaseOutage = (error: unknown): boolean => {
  const { code = '', message } = error as NodeJS.ErrnoException;
  return (
    TRANSIENT_SQLSTATES.test(code) || NETWORK_CODES.test(code) || DRIVER_MESSAGES.test(message)
  );
};
