import { createHash } from 'node:crypto';
import { compactVerify, decodeJwt, decodeProtectedHeader, importSPKI } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../lib/apiError';
import { refusal } from './verdict';

const ALGORITHM = 'ES256';

/** Apple's root also stands behind developers' own certificates. Only these marks tell the App Store's from them. */
export const APP_STORE_OIDS = { leaf: '1.2.840.113635.100.6.11.1', intermediate: '1.2.840.113635.100.6.2.1' };

const der = z.base64().transform((text) => new Uint8Array(Buffer.from(text, 'base64')));
const headerSchema = z.object({ alg: z.literal(ALGORITHM), x5c: z.tuple([der, der, der]) });
const signedDateSchema = z.object({ signedDate: z.number().pipe(z.coerce.date()) });
type Chain = z.output<typeof headerSchema>['x5c'];

/** The payload of a JWS that the App Store signed, under the root with this SHA-256 fingerprint. */
export async function readSigned<T>(
  jws: string,
  payloadSchema: z.ZodType<T>,
  rootSha256: string,
): Promise<T> {
  try {
    const { x5c } = headerSchema.parse(decodeProtectedHeader(jws));
    const payload = decodeJwt(jws);
    // A yearly transaction can outlive the certificate that signed it.
    const leafKey = await trustedLeafKey(x5c, rootSha256, signedDateSchema.parse(payload).signedDate);
    await compactVerify(jws, leafKey, { algorithms: [ALGORITHM] });
    return payloadSchema.parse(payload);
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : refusal('The receipt is damaged, or the App Store did not sign it.');
  }
}

async function trustedLeafKey([leafDer, intermediateDer, rootDer]: Chain, rootSha256: string, date: Date) {
  if (createHash('sha256').update(rootDer).digest('hex') !== rootSha256) {
    throw refusal('The receipt is not signed under the App Store’s root certificate.');
  }

  // Loaded on first use: every function shares one bundle, and most never see a receipt.
  const { BasicConstraintsExtension, X509Certificate } = await import('@peculiar/x509');
  const leaf = new X509Certificate(leafDer);
  const intermediate = new X509Certificate(intermediateDer);
  const root = new X509Certificate(rootDer);

  const isChain =
    intermediate.getExtension(BasicConstraintsExtension)?.ca &&
    (await root.verify({ date })) &&
    (await intermediate.verify({ publicKey: root, date })) &&
    (await leaf.verify({ publicKey: intermediate, date }));
  if (!isChain) throw refusal('The receipt’s certificates do not form a valid chain.');

  if (!leaf.getExtension(APP_STORE_OIDS.leaf) || !intermediate.getExtension(APP_STORE_OIDS.intermediate)) {
    throw refusal('The receipt’s certificates are not those for App Store purchases.');
  }
  return importSPKI(leaf.publicKey.toString('pem'), ALGORITHM);
}
