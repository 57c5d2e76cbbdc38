import { sendRawRequest } from './client';
import type { ApiResult } from './failure';
import type { Directory } from './generated';

export type VersionedDirectory = { directory: Directory; etag: string | null };

/** The result's `data` is null when the directory still matches `etag`. */
export async function fetchDirectory(etag: string | null): Promise<ApiResult<VersionedDirectory | null>> {
  const result = await sendRawRequest<Directory>({
    url: '/locations',
    headers: etag ? { 'If-None-Match': etag } : {},
    validateStatus: (status) => status === 200 || status === 304,
  });
  if (!result.ok) return result;

  const { status, data, headers } = result.data;
  return { ok: true, data: status === 304 ? null : { directory: data, etag: headers.etag ?? null } };
}
