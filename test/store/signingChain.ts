import 'reflect-metadata';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { SignJWT } from 'jose';
import type { webcrypto } from 'node:crypto';

export interface SigningChain {
  root: X509Certificate;
  /** Leaf, intermediate and root, as a JWS header holds them. */
  x5c: string[];
  sign(payload: object, x5c?: string[]): Promise<string>;
}

interface Profile {
  name: string;
  curve: string;
  authority: boolean;
  marker?: string;
  notBefore?: Date;
  notAfter?: Date;
}

interface Issued {
  certificate: X509Certificate;
  keys: webcrypto.CryptoKeyPair;
}

type Flaws = Partial<Record<'root' | 'intermediate' | 'leaf', Partial<Profile>>>;

const ASN1_NULL = new Uint8Array([5, 0]);

const issue = async (profile: Profile, issuer?: Issued): Promise<Issued> => {
  const algorithm = { name: 'ECDSA', namedCurve: profile.curve };
  const keys = await crypto.subtle.generateKey(algorithm, false, ['sign', 'verify']);
  const subject = `CN=Local Store ${profile.name}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: profile.notBefore ?? new Date('2000-01-01'),
    notAfter: profile.notAfter ?? new Date('2100-01-01'),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    extensions: [
      new BasicConstraintsExtension(profile.authority, undefined, true),
      ...(profile.marker ? [new Extension(profile.marker, false, ASN1_NULL)] : []),
    ],
  });
  return { certificate, keys };
};

/** A throw-away chain shaped like the App Store's. `flaws` spoils a link, for tests of refusals. */
export const createSigningChain = async (flaws: Flaws = {}): Promise<SigningChain> => {
  const root = await issue({ name: 'Root', curve: 'P-384', authority: true, ...flaws.root });
  const intermediate = await issue(
    {
      name: 'Intermediate',
      curve: 'P-384',
      authority: true,
      marker: '1.2.840.113635.100.6.2.1',
      ...flaws.intermediate,
    },
    root,
  );
  const leaf = await issue(
    {
      name: 'Receipt Signing',
      curve: 'P-256',
      authority: false,
      marker: '1.2.840.113635.100.6.11.1',
      ...flaws.leaf,
    },
    intermediate,
  );
  const ownX5c = [leaf, intermediate, root].map(link => link.certificate.toString('base64'));
  return {
    root: root.certificate,
    x5c: ownX5c,
    sign: (payload, x5c = ownX5c) =>
      new SignJWT({ ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.keys.privateKey),
  };
};
