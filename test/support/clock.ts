/** A Saturday. Tests start at 09:00 on it, Chicago time. */
export const TODAY = '2027-06-12';
export const TOMORROW = '2027-06-13';
export const START = Date.parse(`${TODAY}T09:00:00-05:00`);

/** Stands still until it is moved. */
export const controlledClock = (start: number | string = START) => {
  let now = new Date(start).getTime();
  return {
    now: () => now,
    set(instant: number | string) {
      now = new Date(instant).getTime();
    },
    advance(ms: number) {
      now += ms;
    },
  };
};
