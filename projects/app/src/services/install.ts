import { installSchema } from '@oddtrack/shared';
import { getRandomBytes, randomUUID } from 'expo-crypto';

const VAULT_KEY = 'oddtrack.install';
const SECRET_BYTES = 32;

/** Keeps a secret on the device. */
export interface Vault {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
}

/** With no sign-in, this pair is how the server knows an install. */
export interface Install {
  id: string;
  secret: string;
}

/** Reads the vault once. A locked keychain refuses, so a failure is not remembered. */
export function installIn(vault: Vault): () => Promise<Install> {
  let loading: Promise<Install> | undefined;
  return () =>
    (loading ??= loadInstall(vault).catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));
}

async function loadInstall(vault: Vault): Promise<Install> {
  const [id, secret] = (await vault.get(VAULT_KEY))?.split(' ') ?? [];
  // The server would refuse every request of a damaged pair, so a new one takes its place.
  const stored = installSchema.safeParse({ id, secret });
  if (stored.success) return stored.data;

  const hexDigits = Array.from(getRandomBytes(SECRET_BYTES), (byte) => byte.toString(16).padStart(2, '0'));
  const install = { id: randomUUID(), secret: hexDigits.join('') };
  await vault.set(VAULT_KEY, `${install.id} ${install.secret}`);
  return install;
}
