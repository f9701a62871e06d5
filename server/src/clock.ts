/** The server's only source of time, in epoch milliseconds. No query asks the database for it. */
export interface Clock {
  now(): number;
}

export const systemClock: Clock = { now: Date.now };
