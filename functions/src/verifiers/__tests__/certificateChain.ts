import 'reflect-metadata';

import { KeyObject, webcrypto } from 'node:crypto';

import {
  AuthorityInfoAccessExtension,
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { SignJWT, type JWTPayload } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);
const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';

interface Issuer {
  subject: string;
  privateKey: webcrypto.CryptoKey;
}

async function createCertificate(subject: string, extensions: Extension[], issuer?: Issuer) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create(
    {
      subject,
      issuer: issuer?.subject ?? subject,
      publicKey: keys.publicKey,
      signingKey: issuer?.privateKey ?? keys.privateKey,
      signingAlgorithm: ALGORITHM,
      notBefore: new Date('2020-01-01'),
      notAfter: new Date('2099-01-01'),
      extensions,
    },
    webcrypto,
  );
  return { subject, privateKey: keys.privateKey, der: Buffer.from(certificate.rawData) };
}

/** Generates a root, intermediate and leaf with the extensions of Apple's signing chain. */
export async function createCertificateChain(ocspUrl?: string) {
  const authority = new BasicConstraintsExtension(true);
  const ocsp = ocspUrl === undefined ? [] : [new AuthorityInfoAccessExtension({ ocsp: ocspUrl })];
  const root = await createCertificate('CN=Test root', [authority]);
  const intermediate = await createCertificate(
    'CN=Test intermediate',
    [authority, new Extension(APPLE_INTERMEDIATE_OID, false, ASN1_NULL), ...ocsp],
    root,
  );
  const leaf = await createCertificate(
    'CN=Test leaf',
    [new Extension(APPLE_LEAF_OID, false, ASN1_NULL), ...ocsp],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  function signPayload(payload: JWTPayload) {
    return new SignJWT(payload)
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(KeyObject.from(leaf.privateKey));
  }

  return { rootCertificate: root.der, signPayload };
}

export type CertificateChain = Awaited<ReturnType<typeof createCertificateChain>>;
