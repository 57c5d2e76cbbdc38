import { z } from 'zod';
import { create } from 'zustand';

import type { GeocodeResult } from '@/lib/geocoder';
import { DEFAULT_RADIUS_KM } from '@/lib/locationList';
import {
  getPositionIfPermitted,
  requestPosition,
  type PositionFailure,
  type PositionResult,
} from '@/services/device/position';
import { logFailure } from '@/services/errorLog';

import { createPersistedValue } from './storage/persistedValue';

type OriginTrigger = 'user' | 'launch' | 'resume';

/** The point from which distances are measured. */
export type SearchOrigin = GeocodeResult & { source: 'search' | 'position'; trigger: OriginTrigger };

type SearchState = { origin: SearchOrigin | null; radiusKm: number };

export const useSearchStore = create<SearchState>(() => ({ origin: null, radiusKm: DEFAULT_RADIUS_KM }));

/** Only a searched place is stored, never the device's position. */
const persistedLastSearch = createPersistedValue({
  key: 'lastSearch',
  version: 1,
  schema: z.object({ label: z.string(), lat: z.number(), lon: z.number(), isApproximate: z.boolean() }),
});

function setOrigin(origin: SearchOrigin | null): void {
  useSearchStore.setState(origin?.trigger === 'resume' ? { origin } : { origin, radiusKm: DEFAULT_RADIUS_KM });
}

export function setSearchRadius(radiusKm: number): void {
  useSearchStore.setState({ radiusKm });
}

export async function setSearchedPlace(place: GeocodeResult): Promise<void> {
  setOrigin({ ...place, source: 'search', trigger: 'user' });
  await persistedLastSearch.write(place).catch(logFailure('Storing the last search'));
}

export async function clearOrigin(): Promise<void> {
  setOrigin(null);
  await persistedLastSearch.remove().catch(logFailure('Removing the last search'));
}

/** Discards the result when the user changed the origin while `request` was pending. */
async function applyPositionRequest(
  request: Promise<PositionResult>,
  trigger: OriginTrigger,
): Promise<PositionFailure | null> {
  const originBeforeRequest = useSearchStore.getState().origin;
  const result = await request.catch(logFailure('Reading the position'));
  const { origin } = useSearchStore.getState();
  if (origin !== originBeforeRequest && (origin === null || origin.trigger === 'user')) return null;
  if (result?.status !== 'located') return result?.status ?? 'timeout';

  setOrigin({ ...result.coordinates, label: 'Your location', isApproximate: false, source: 'position', trigger });
  return null;
}

/** Makes the device's position the origin, asking for permission if necessary. */
export function requestPositionOrigin(): Promise<PositionFailure | null> {
  return applyPositionRequest(requestPosition(), 'user');
}

/** Sets the first origin of a launch: the last search, then the position if permission is already granted. */
export async function restoreOrigin(): Promise<void> {
  const lastSearch = await persistedLastSearch.read();
  if (useSearchStore.getState().origin) return;
  if (lastSearch) setOrigin({ ...lastSearch, source: 'search', trigger: 'launch' });
  await applyPositionRequest(getPositionIfPermitted(), 'launch');
}

export async function refreshPositionOrigin(): Promise<void> {
  if (useSearchStore.getState().origin?.source !== 'position') return;
  await applyPositionRequest(getPositionIfPermitted(), 'resume');
}
