import {
  clockTimeIn,
  estimateArrivals,
  instantIn,
  leavingInstant,
  METERS_PER_MILE,
} from '@saturhaul/domain';
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { TODAY, TOMORROW } from '../support/clock';
import { shifted } from '../support/points';

const TIME_ZONE = 'America/Chicago';
const START = { lat: 41.9, lng: -87.7 };

const toInstant = clockTime => instantIn(TIME_ZONE, TODAY, clockTime);
const toClockTime = instant => clockTimeIn(TIME_ZONE, instant);
const createStop = (milesNorth, day = {}, timeZone = TIME_ZONE) => ({
  ...shifted(START, milesNorth * METERS_PER_MILE),
  timeZone,
  days: [{ date: TODAY, start: '08:00', end: '14:00', ...day }],
});
const createTrip = (...stops) => ({ date: TODAY, start: START, stops });
const getArrivalTimes = (trip, leavingTime) =>
  estimateArrivals(trip, toInstant(leavingTime)).map(arrival => toClockTime(arrival.at));
const getNotOpenReason = (stop, leavingTime) =>
  estimateArrivals(createTrip(stop), toInstant(leavingTime))[0].notOpen;

describe('estimateArrivals', () => {
  it('adds the driving time and 15 minutes for each earlier stop', () => {
    const trip = createTrip(createStop(2.9), createStop(5.8));
    assert.deepEqual(getArrivalTimes(trip, '09:00'), ['09:10', '09:35']);
  });

  it('uses 40 mph after the first 5 miles of a leg', () => {
    assert.deepEqual(getArrivalTimes(createTrip(createStop(45)), '09:00'), ['10:17']);
  });

  it('starts at the first stop when start is null', () => {
    const trip = { ...createTrip(createStop(10), createStop(12.9)), start: null };
    assert.deepEqual(getArrivalTimes(trip, '09:00'), ['09:00', '09:25']);
  });

  for (const [arrivalTime, expected] of [
    ['07:59', 'early'],
    ['08:00', null],
    ['14:00', null],
    ['14:01', 'late'],
  ]) {
    it(`sets notOpen to ${expected} at ${arrivalTime} for hours of 08:00 to 14:00`, () => {
      assert.equal(getNotOpenReason(createStop(0), arrivalTime), expected);
    });
  }

  it('flags a sale that has no hours on the route date', () => {
    assert.equal(getNotOpenReason(createStop(0, { date: TOMORROW }), '09:00'), 'otherDay');
  });

  it("reads hours in the sale's own time zone", () => {
    assert.equal(getNotOpenReason(createStop(0, {}, 'America/Detroit'), '13:30'), 'late');
  });
});

describe('leavingInstant', () => {
  const trip = createTrip(createStop(2.9));

  it("defaults to arriving at the first stop's opening", () => {
    assert.equal(toClockTime(leavingInstant(trip, undefined, toInstant('06:00'))), '07:50');
  });

  it('uses the chosen time', () => {
    assert.equal(toClockTime(leavingInstant(trip, '09:30', toInstant('06:00'))), '09:30');
  });

  it('is never earlier than now', () => {
    assert.equal(toClockTime(leavingInstant(trip, '09:30', toInstant('11:00'))), '11:00');
  });
});
