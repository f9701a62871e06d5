import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

export const waitUntil = async (condition: () => unknown, timeoutMs = 120_000) => {
  const deadline = performance.now() + timeoutMs;
  while (!(await condition())) {
    if (performance.now() > deadline) {
      throw new Error(`The condition was still false after ${timeoutMs} ms: ${condition}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
};
