import assert from 'node:assert/strict';
import type { Fixture } from './fixture';
import { WRITE_SAMPLES, type Sample } from './samples';
import { sendRequest } from './sendRequest';

/**
 * Sends `samples` in order as the user with `email`, or as a guest if `email` is null.
 * Each request gets a new session, because some samples end theirs.
 */
export const sendSamples = async (samples: Sample[], fixture: Fixture, email: string | null) => {
  const responses = [];
  for (const { name, route, buildInput } of samples) {
    const client = email ? await fixture.server.signIn(email) : fixture.server.guest;
    const input = await buildInput(fixture);
    const startTime = performance.now();
    const response = await sendRequest(client, route, input);
    responses.push({ name, ...response, durationMs: performance.now() - startTime });
  }
  return responses;
};

export type SampleResponse = Awaited<ReturnType<typeof sendSamples>>[number];

export const assertAllSucceeded = (responses: SampleResponse[]) =>
  assert.deepEqual(
    responses
      .filter(({ status }) => status >= 400)
      .map(({ name, status, body }) => [name, status, body.error]),
    [],
  );

/** Gives the fixture's account a record of every kind. */
export const populateAccount = async (fixture: Fixture) =>
  assertAllSucceeded(await sendSamples(WRITE_SAMPLES, fixture, fixture.account.user.email));

/** The status, redirect target and body of `response` as one string. */
export const serializeResponse = ({ status, headers, body }: SampleResponse) =>
  JSON.stringify([status, headers.get('location'), body]);
