import type { Services } from '@/services/context';
import { copyText } from '@/store/deviceActions';
import { showToast } from '@/store/toast';

import { getDevApiUrl } from './apiUrl';
import { PollingPushGateway } from './PollingPushGateway';
import { PreviewMap } from './previewMap/PreviewMap';

const apiUrl = getDevApiUrl(window.location.hostname);

export const browserServices: Services = {
  apiUrl,
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  pushGateway: new PollingPushGateway(),
  MapRenderer: PreviewMap,
  shareText: (text) => copyText(text, 'Message'),
  openSystemSettings: async () => showToast('On a phone, this opens Settings.', 'info'),
};
