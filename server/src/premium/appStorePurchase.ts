import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import type { Purchase } from './purchase';

/** The SHA-256 fingerprint of Apple Root CA - G3, which is valid until 2039. */
export const APPLE_ROOT_FINGERPRINT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';
/** That root also certifies developers' own keys. These extensions mark the App Store's. */
export const APP_STORE_OIDS = {
  leaf: '1.2.840.113635.100.6.11.1',
  intermediate: '1.2.840.113635.100.6.2.1',
};

const MS_PER_DAY = 86_400_000;
/**
 * StoreKit fetches a transaction again after its certificate has expired, but can be late. Only a
 * sign-in forces that earlier, so a limit on `signedDate` would refuse paying users.
 */
const CERTIFICATE_GRACE_PERIOD_MS = 180 * MS_PER_DAY;
/** A sandbox purchase is free. App Review and TestFlight make them. */
const SANDBOX_LIFETIME_MS = 30 * MS_PER_DAY;

const chainSchema = z.array(z.base64()).length(3);
const transactionSchema = z.object({
  originalTransactionId: z.string(),
  environment: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  signedDate: z.number(),
  expiresDate: z.number().default(Infinity),
  revocationDate: z.number().optional(),
});

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new ParsedCertificate(certificate.toString()).getExtension(oid) !== null;
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }: X509Certificate, timestampMs: number): boolean {
  return Date.parse(validFrom) <= timestampMs && timestampMs <= Date.parse(validTo);
}

/** Reads a StoreKit 2 transaction. Rejects unless it has an unexpired signature of the App Store. */
export async function readAppStorePurchase(
  jws: string,
  rootFingerprint: string,
): Promise<Purchase> {
  const chain = chainSchema
    .parse(decodeProtectedHeader(jws).x5c)
    .map((base64) => new X509Certificate(Buffer.from(base64, 'base64')));
  const [leaf, intermediate, root] = chain;
  const isTrusted =
    root.fingerprint256 === rootFingerprint &&
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(intermediate, APP_STORE_OIDS.intermediate) &&
    hasExtension(leaf, APP_STORE_OIDS.leaf);
  if (!isTrusted) throw new Error('x5c is not a certificate chain of the App Store');

  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const transaction = transactionSchema.parse(decodeJwt(jws));
  if (!chain.every((certificate) => isValidAt(certificate, transaction.signedDate))) {
    throw new Error(`A certificate in x5c is not valid at signedDate ${transaction.signedDate}`);
  }
  const expiresAtMs =
    transaction.environment === 'Production'
      ? Date.parse(leaf.validTo) + CERTIFICATE_GRACE_PERIOD_MS
      : transaction.signedDate + SANDBOX_LIFETIME_MS;
  if (expiresAtMs < Date.now()) {
    throw new Error(`jws expired at ${new Date(expiresAtMs).toISOString()}`);
  }
  return {
    purchaseIds: [transaction.originalTransactionId],
    applicationId: transaction.bundleId,
    productId: transaction.productId,
    isActive: transaction.revocationDate === undefined && transaction.expiresDate > Date.now(),
  };
}
