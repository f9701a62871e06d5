/** Merged into the server's settings. */
export const billingSettings = {};
