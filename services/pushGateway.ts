import type { ApiResult } from '@/apis/failure';

/** `undetermined` means that the system prompt can still be shown. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

export type PushMessage = { packageId: string };

export type Unsubscribe = () => void;

export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Rejects when the device cannot reach its push service. */
  getToken(): Promise<string>;
  /** Attaches the device's `token` to the current session on the server. */
  register(token: string): Promise<ApiResult<unknown>>;
  /** Stops delivery to this device and removes the notifications that it is showing. */
  unregister(): Promise<void>;
  onTokenChange(handler: (token: string) => void): Unsubscribe;
  /** Reports messages that arrive while the app is in the foreground. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  /** Reports each tapped notification once, including one tapped before this call. */
  onTap(handler: (message: PushMessage) => void): Unsubscribe;
}
