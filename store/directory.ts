import { create } from 'zustand';

import type { Directory } from '@/apis/generated';
import { fetchDirectory } from '@/apis/locations';
import { logFailure } from '@/services/errorLog';

import { readDirectoryCache, writeDirectoryCache, writeDirectoryRevalidation } from './storage/directoryCache';

type DirectoryState = {
  /** Null until the cache or the server has answered. Its identity changes only with its content. */
  directory: Directory | null;
  etag: string | null;
  /** When the server last confirmed `directory`. */
  updatedAt: string | null;
  isRefreshing: boolean;
  hasRefreshFailed: boolean;
};

export const useDirectoryStore = create<DirectoryState>(() => ({
  directory: null,
  etag: null,
  updatedAt: null,
  isRefreshing: false,
  hasRefreshFailed: false,
}));

let latestRequest: Promise<unknown> | null = null;

/** Revalidates the directory. Of overlapping calls, only the latest applies its response. */
export async function refreshDirectory(): Promise<void> {
  const { directory, etag } = useDirectoryStore.getState();
  useDirectoryStore.setState({ isRefreshing: true });
  if (!directory) useDirectoryStore.setState({ hasRefreshFailed: false });

  const request = fetchDirectory(etag);
  latestRequest = request;
  const result = await request;
  if (request !== latestRequest) return;

  if (!result.ok) {
    useDirectoryStore.setState({ isRefreshing: false, hasRefreshFailed: true });
    return;
  }
  const updatedAt = new Date().toISOString();
  useDirectoryStore.setState({ ...result.data, updatedAt, isRefreshing: false, hasRefreshFailed: false });
  const cacheWrite = result.data
    ? writeDirectoryCache(result.data, updatedAt)
    : writeDirectoryRevalidation(etag, updatedAt);
  await cacheWrite.catch(logFailure('Caching the directory'));
}

/** Shows the cached directory, then revalidates it. */
export async function loadDirectory(): Promise<void> {
  const cache = await readDirectoryCache();
  if (cache && !useDirectoryStore.getState().directory) useDirectoryStore.setState(cache);
  await refreshDirectory();
}
