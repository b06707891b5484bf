import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, type MigrationManifest, type PersistedState } from 'redux-persist';
import type { z } from 'zod';

interface StoredFormat {
  /** Raise it, and add a migration under the new number, whenever stored state would no longer fit `schema`. */
  version: number;
  migrations?: MigrationManifest;
  schema: z.ZodObject<Record<string, z.ZodType>>;
}

/** Stores a slice under a key of its own and checks it field by field, so that damage to one thing costs nothing else. */
export function persisted<State>(
  slice: { name: string; reducer: Reducer<State> },
  { version, migrations = {}, schema }: StoredFormat,
) {
  const upgrade = createMigrate(migrations);

  async function keepSoundFields(stored: PersistedState): Promise<PersistedState> {
    const upgraded = await upgrade(stored, version);
    if (!upgraded) return undefined;
    const soundFields = Object.entries(upgraded).flatMap(([field, value]) => {
      const checked = schema.shape[field]?.safeParse(value);
      return checked?.success ? [[field, checked.data] as const] : [];
    });
    return { ...Object.fromEntries(soundFields), _persist: upgraded._persist };
  }

  return persistReducer(
    // With a timeout, slow storage would be taken for empty and then overwritten.
    { key: slice.name, version, storage: AsyncStorage, timeout: 0, migrate: keepSoundFields },
    slice.reducer,
  );
}
