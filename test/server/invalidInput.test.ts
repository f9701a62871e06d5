import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inspect } from 'node:util';
import { errorBodySchema } from '@saturhaul/domain';
import { SAMPLES, sendRequest, startSampleBackend } from '../support/api';
import { listMutations } from '../support/api/mutations';

/** A rule that relates two fields reports its violation on one of them. */
const RELATED_FIELDS = {
  start: 'end',
  startedAt: 'endedAt',
  photoUrls: 'streetPhotoUrl',
  lng: 'startedAt',
};
/** These describe a whole URL or a whole signed message. */
const CODES_WITHOUT_FIELD = ['bad_request', 'receipt_invalid'];

const backend = await startSampleBackend();
after(backend.close);
const fixture = await backend.createFixture();

/** Describes what is wrong with the response to a request with a bad `field`, if anything. */
const findDefect = ({ status, headers, body }, field) => {
  if (status >= 500) {
    return `status ${status}`;
  }
  if (status < 400 || headers.get('content-type').startsWith('text/html')) {
    return null;
  }
  const { error } = errorBodySchema.parse(body);
  if (status !== 400 || CODES_WITHOUT_FIELD.includes(error.code)) {
    return null;
  }
  const reportedField = error.field?.split('.')[0] ?? 'none';
  // A body that matches no branch of a union is reported as a whole, with the alternatives listed.
  const namesField =
    reportedField === 'body'
      ? error.message.includes(field)
      : [field, RELATED_FIELDS[field]].includes(reportedField);
  return namesField ? null : `error.field is ${reportedField}`;
};

for (const { name, route, buildInput } of SAMPLES) {
  const mutations = listMutations(await buildInput(fixture));
  if (mutations.length === 0) {
    continue;
  }

  test(`${name} accepts each odd value or rejects it with a 4xx that names the field`, async () => {
    const defects = [];
    for (const { path, replacement, result } of mutations) {
      const response = await sendRequest(fixture.account, route, result);
      const defect = findDefect(response, path[0]);
      if (defect) {
        defects.push(
          `${path.join('.')} = ${inspect(replacement, { maxStringLength: 40 })}: ${defect}`,
        );
      }
    }
    assert.deepEqual(defects, []);
  });
}
