import assert from 'node:assert/strict';
import { X509Certificate } from 'node:crypto';
import { test } from 'node:test';
import { verifyAppleSignature } from '../../server/src/billing/apple/signature';
import { createSigningChain } from '../store/signingChain';

const signedDate = Date.parse('2020-06-01');
const [before, later] = [new Date('2020-01-01'), new Date('2021-01-01')];

const verifyUnder = async (flaws: object, payload: object = { signedDate }) => {
  const chain = await createSigningChain(flaws);
  const root = new X509Certificate(chain.root.toString('pem'));
  return verifyAppleSignature(await chain.sign(payload), root);
};

test('a signature holds after its certificate has run out', async () => {
  assert.deepEqual(await verifyUnder({ leaf: { notAfter: later } }), { signedDate });
});

test('a signature without a date is refused', () =>
  assert.rejects(verifyUnder({}, {}), /App Store/));

for (const [name, flaws] of Object.entries({
  "a developer's certificate": { leaf: { marker: '1.2.840.113635.100.6.1.2' } },
  "another of Apple's authorities": { intermediate: { marker: '1.2.840.113635.100.6.2.6' } },
  'an intermediate that is no authority': { intermediate: { authority: false } },
  'a leaf that had run out': { leaf: { notAfter: before } },
  'a leaf that was not yet valid': { leaf: { notBefore: later } },
  'an intermediate that had run out': { intermediate: { notAfter: before } },
  'a root that had run out': { root: { notAfter: before } },
})) {
  test(`a chain to the trusted root is refused with ${name}`, () =>
    assert.rejects(verifyUnder(flaws), /App Store/));
}
