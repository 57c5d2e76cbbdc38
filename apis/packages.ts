import { sendSessionRequest } from './client';
import type { ApiResult } from './failure';
import type { NewPackage, Package, PackageList, PackageUpdate } from './generated';

export function fetchPackages(): Promise<ApiResult<PackageList>> {
  return sendSessionRequest({ url: '/packages' });
}

/** A duplicate tracking number succeeds with the existing package and `isDuplicate`. */
export async function postPackage(
  data: NewPackage,
): Promise<ApiResult<{ savedPackage: Package; isDuplicate: boolean }>> {
  const result = await sendSessionRequest<Package>({ method: 'POST', url: '/packages', data });
  if (result.ok) return { ok: true, data: { savedPackage: result.data, isDuplicate: false } };

  const existingPackage = result.failure.kind === 'rejected' && result.failure.error.existingPackage;
  return existingPackage ? { ok: true, data: { savedPackage: existingPackage, isDuplicate: true } } : result;
}

export function patchPackage(packageId: string, data: PackageUpdate): Promise<ApiResult<Package>> {
  return sendSessionRequest({ method: 'PATCH', url: `/packages/${packageId}`, data });
}

/** Also succeeds when the package is already deleted, so a retry after a lost response is safe. */
export async function deletePackage(packageId: string): Promise<ApiResult<void>> {
  const result = await sendSessionRequest<undefined>({ method: 'DELETE', url: `/packages/${packageId}` });
  const isAlreadyDeleted =
    !result.ok && result.failure.kind === 'rejected' && result.failure.error.code === 'not_found';
  return isAlreadyDeleted ? { ok: true, data: undefined } : result;
}
