import AsyncStorage from '@react-native-async-storage/async-storage';

import { sendRequest } from '@/apis/client';
import type { PushMessage, PushPermission, Unsubscribe } from '@/services/pushGateway';
import { showToast } from '@/store/toast';

import { FakePushGateway } from './FakePushGateway';
import type { SentMessage } from './fakeServer/state';

const POLL_INTERVAL_MS = 2_000;

/** Store `denied` under this key to see the app with push switched off in system settings. */
const PERMISSION_KEY = 'fakePushPermission';

/** The dev app's gateway. It reads this device's pushes from the dev server and shows each as a toast. */
export class PollingPushGateway extends FakePushGateway {
  private deliveredCount = 0;

  override async getPermission(): Promise<PushPermission> {
    const storedPermission = await AsyncStorage.getItem(PERMISSION_KEY);
    if (storedPermission === 'granted' || storedPermission === 'denied') this.permission = storedPermission;
    return this.permission;
  }

  override async requestPermission(): Promise<PushPermission> {
    await AsyncStorage.setItem(PERMISSION_KEY, await super.requestPermission());
    return this.permission;
  }

  override onMessage(handler: (message: PushMessage) => void): Unsubscribe {
    const unsubscribe = super.onMessage(handler);
    const timer = setInterval(() => this.deliverNewMessages(), POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  private async deliverNewMessages(): Promise<void> {
    if (this.permission !== 'granted') return;
    const result = await sendRequest<{ messages: SentMessage[] }>({ url: '/dev/messages' });
    if (!result.ok) return;

    const deviceMessages = result.data.messages.filter(({ recipient }) => recipient === this.token);
    for (const { body, packageId } of deviceMessages.slice(this.deliveredCount)) {
      this.deliveredCount += 1;
      showToast(body, 'info');
      if (packageId) this.emitMessage({ packageId });
    }
  }
}
