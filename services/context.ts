import type { AxiosAdapter } from 'axios';
import { type ComponentType, createContext, use } from 'react';

import type { MapRendererProps } from './mapRenderer';
import type { PushGateway } from './pushGateway';
import type { SecureStorage } from './secureStorage';

/** What an entry point hands to `AppRoot`. */
export type Services = {
  apiUrl: string;
  /** Replaces axios's network transport. */
  httpAdapter?: AxiosAdapter;
  secureStorage: SecureStorage;
  pushGateway: PushGateway;
  /** Null when the device cannot draw a map. */
  MapRenderer: ComponentType<MapRendererProps> | null;
  shareText: (text: string) => Promise<unknown>;
  openSystemSettings: () => Promise<void>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
