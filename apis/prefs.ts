import { sendSessionRequest } from './client';
import type { ApiResult } from './failure';
import type { NotificationPrefs, NotificationPrefsUpdate } from './generated';

export function fetchPrefs(): Promise<ApiResult<NotificationPrefs>> {
  return sendSessionRequest({ url: '/prefs' });
}

export function putPrefs(data: NotificationPrefsUpdate): Promise<ApiResult<NotificationPrefs>> {
  return sendSessionRequest({ method: 'PUT', url: '/prefs', data });
}
