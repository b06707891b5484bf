import { createHash } from 'node:crypto';
import { APP_STORE_OIDS } from '@oddtrack/server/services/receipts/appStoreSignature';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT, type JWTPayload } from 'jose';

const DER_NULL = new Uint8Array([5, 0]);

interface Traits {
  curve: 'P-256' | 'P-384';
  isAuthority: boolean;
  oid: string | null;
  notAfter?: Date;
  /** Signs itself, whoever the chain says issued it. */
  selfSigned?: boolean;
}

/** The curves and marks of Apple's own chain. */
const CHAIN = {
  root: { curve: 'P-384', isAuthority: true, oid: null },
  intermediate: { curve: 'P-384', isAuthority: true, oid: APP_STORE_OIDS.intermediate },
  leaf: { curve: 'P-256', isAuthority: false, oid: APP_STORE_OIDS.leaf },
} satisfies Record<string, Traits>;

/** Signs as the App Store does, under a root made on the spot. Tests spoil the chain through `flaws`. */
export async function createSigner(flaws: { intermediate?: Partial<Traits>; leaf?: Partial<Traits> } = {}) {
  const root = await issue('Root', CHAIN.root);
  const intermediate = await issue('Intermediate', { ...CHAIN.intermediate, ...flaws.intermediate }, root);
  const leaf = await issue('Receipts', { ...CHAIN.leaf, ...flaws.leaf }, intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    rootSha256: createHash('sha256').update(root.der).digest('hex'),
    sign: (payload: JWTPayload) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}

async function issue(role: string, traits: Traits, issuer?: { subject: string; privateKey: CryptoKey }) {
  const subject = `CN=Oddtrack Test Store ${role}`;
  const algorithm = { name: 'ECDSA', namedCurve: traits.curve };
  const { publicKey, privateKey } = await crypto.subtle.generateKey(algorithm, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2000-01-01'),
    notAfter: traits.notAfter ?? new Date('2100-01-01'),
    publicKey,
    signingKey: issuer && !traits.selfSigned ? issuer.privateKey : privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    extensions: [
      new BasicConstraintsExtension(traits.isAuthority),
      ...(traits.oid ? [new Extension(traits.oid, false, DER_NULL)] : []),
    ],
  });
  return { subject, privateKey, der: Buffer.from(certificate.rawData) };
}
