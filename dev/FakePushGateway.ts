import { Platform } from 'react-native';

import type { ApiResult } from '@/apis/failure';
import { putPrefs } from '@/apis/prefs';
import type { PushGateway, PushMessage, PushPermission, Unsubscribe } from '@/services/pushGateway';

type Handler<Value> = (value: Value) => void;

function addHandler<Value>(handlers: Set<Handler<Value>>, handler: Handler<Value>): Unsubscribe {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

function generateToken(): string {
  return `fake-device-${Math.random().toString(36).slice(2)}`;
}

/** One device's push service. It registers with the API as the real gateway does; its caller emits the events. */
export class FakePushGateway implements PushGateway {
  token = generateToken();
  /** The user's answer to the system prompt. */
  promptResult: PushPermission = 'granted';

  private readonly tokenHandlers = new Set<Handler<string>>();
  private readonly messageHandlers = new Set<Handler<PushMessage>>();
  private readonly tapHandlers = new Set<Handler<PushMessage>>();
  private readonly unhandledTaps: PushMessage[] = [];

  constructor(public permission: PushPermission = 'undetermined') {}

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async getToken(): Promise<string> {
    return this.token;
  }

  register(pushToken: string): Promise<ApiResult<unknown>> {
    return putPrefs({ pushToken, pushPlatform: Platform.OS === 'android' ? 'android' : 'ios' });
  }

  /** Keeps `token`, as APNs does, so only the server can stop a previous account's messages. */
  async unregister(): Promise<void> {
    this.unhandledTaps.length = 0;
  }

  onTokenChange(handler: Handler<string>): Unsubscribe {
    return addHandler(this.tokenHandlers, handler);
  }

  onMessage(handler: Handler<PushMessage>): Unsubscribe {
    return addHandler(this.messageHandlers, handler);
  }

  onTap(handler: Handler<PushMessage>): Unsubscribe {
    this.unhandledTaps.splice(0).forEach((message) => handler(message));
    return addHandler(this.tapHandlers, handler);
  }

  rotateToken(): void {
    this.token = generateToken();
    this.tokenHandlers.forEach((handler) => handler(this.token));
  }

  emitMessage(message: PushMessage): void {
    this.messageHandlers.forEach((handler) => handler(message));
  }

  /** While the app is not running, this is the tap that launches it. */
  emitTap(message: PushMessage): void {
    if (this.tapHandlers.size === 0) this.unhandledTaps.push(message);
    this.tapHandlers.forEach((handler) => handler(message));
  }
}
