import Constants from 'expo-constants';

import type { Services } from '@/services/context';
import { createDeviceServices } from '@/services/device/deviceServices';

import { getDevApiUrl } from './apiUrl';
import { PollingPushGateway } from './PollingPushGateway';

const apiUrl = getDevApiUrl(new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname);

export const phoneServices: Services = { ...createDeviceServices(new PollingPushGateway()), apiUrl };
