import { z } from 'zod';

import type { VersionedDirectory } from '@/apis/locations';

import { compactDirectory, compactDirectorySchema, expandDirectory } from './compactDirectory';
import { createPersistedValue } from './persistedValue';

const revisionSchema = z.object({ etag: z.string().nullable(), updatedAt: z.iso.datetime() });

const persistedDirectory = createPersistedValue({
  key: 'directory',
  version: 1,
  maxLength: 3_400_000,
  schema: revisionSchema.extend({ compact: compactDirectorySchema }),
});

// Separate, so that a 304 response does not rewrite the directory.
const persistedRevalidation = createPersistedValue({
  key: 'directoryRevalidation',
  version: 1,
  schema: revisionSchema,
});

export async function readDirectoryCache(): Promise<(VersionedDirectory & { updatedAt: string }) | null> {
  const [stored, revalidation] = await Promise.all([persistedDirectory.read(), persistedRevalidation.read()]);
  const directory = stored && expandDirectory(stored.compact);
  if (!stored || !directory) return null;

  // After a failed write, the revalidation belongs to a newer directory than the stored one.
  const isRevalidated = revalidation?.etag === stored.etag && revalidation.updatedAt > stored.updatedAt;
  return { directory, etag: stored.etag, updatedAt: isRevalidated ? revalidation.updatedAt : stored.updatedAt };
}

export function writeDirectoryCache({ directory, etag }: VersionedDirectory, updatedAt: string): Promise<void> {
  return persistedDirectory.write({ etag, updatedAt, compact: compactDirectory(directory) });
}

/** Records that the server confirmed the directory with `etag` at `updatedAt`. */
export function writeDirectoryRevalidation(etag: string | null, updatedAt: string): Promise<void> {
  return persistedRevalidation.write({ etag, updatedAt });
}
