import { X509Certificate } from 'node:crypto';
import { APP_STORE_OIDS } from '@forcella/server/premium/appStorePurchase';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { generateKeyPair, SignJWT } from 'jose';

const ASN1_NULL = Uint8Array.of(5, 0);

/** Creates a key and its certificate, valid in 2020. Without an `issuer`, it is a root. */
export async function createSigner(name, { issuer, oid, isAuthority = true } = {}) {
  const { publicKey, privateKey } = await generateKeyPair('ES256');
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2021-01-01'),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(oid ? [new Extension(oid, false, ASN1_NULL)] : []),
    ],
  });
  return {
    name,
    privateKey,
    x5c: [certificate.toString('base64'), ...(issuer?.x5c ?? [])],
    fingerprint: new X509Certificate(certificate.toString()).fingerprint256,
  };
}

/** Creates a certificate chain with the structure of the App Store's. */
export async function createAppStoreSigners() {
  const root = await createSigner('Root');
  const intermediate = await createSigner('Intermediate', {
    issuer: root,
    oid: APP_STORE_OIDS.intermediate,
  });
  const leaf = await createSigner('Leaf', {
    issuer: intermediate,
    oid: APP_STORE_OIDS.leaf,
    isAuthority: false,
  });
  return { root, intermediate, leaf };
}

export async function createAppStoreProof({ x5c, privateKey }, overrides = {}) {
  const jws = await new SignJWT({
    originalTransactionId: '2000000000000001',
    environment: 'Production',
    bundleId: 'app.forcella',
    productId: 'app.forcella.pro',
    signedDate: Date.parse('2020-06-01'),
    ...overrides,
  })
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(privateKey);
  return { store: 'appStore', jws };
}
