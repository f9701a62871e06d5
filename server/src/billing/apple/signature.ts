import 'reflect-metadata';
import { X509Certificate } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import { decodeProtectedHeader, jwtVerify, type JWTPayload } from 'jose';
import { z } from 'zod';

// Apple's root also vouches for developers' certificates. These extensions mark the store's own.
const STORE_AUTHORITY = '1.2.840.113635.100.6.2.1';
const RECEIPT_SIGNER = '1.2.840.113635.100.6.11.1';

const linkSchema = z.string().transform(der => new X509Certificate(Buffer.from(der, 'base64')));
// The third link is the sender's own claim to a root, so it is never read.
const chainSchema = z.tuple([linkSchema, linkSchema, z.string()]);

const isIssuedBy = (certificate: X509Certificate, issuer: X509Certificate): boolean =>
  certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);

const hasExtension = ({ raw }: X509Certificate, oid: string): boolean =>
  new x509.X509Certificate(raw).getExtension(oid) !== null;

const isInDate = ({ validFrom, validTo }: X509Certificate, at: unknown): boolean =>
  typeof at === 'number' && Date.parse(validFrom) <= at && at <= Date.parse(validTo);

/** The payload of a JWS that the App Store signed under `root`. Rejects for any other text. */
export const verifyAppleSignature = async (
  jws: string,
  root: X509Certificate,
): Promise<JWTPayload> => {
  const [leaf, intermediate] = chainSchema.parse(decodeProtectedHeader(jws).x5c);
  const { payload } = await jwtVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const trusted =
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    intermediate.ca &&
    hasExtension(intermediate, STORE_AUTHORITY) &&
    hasExtension(leaf, RECEIPT_SIGNER) &&
    [leaf, intermediate, root].every(link => isInDate(link, payload.signedDate));
  if (!trusted) {
    throw new Error("The certificates aren't the App Store's.");
  }
  return payload;
};
