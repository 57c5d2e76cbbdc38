import { expect, test } from '@playwright/test';

import type { PackageList } from '@/apis/generated';

import { callApi, createPackage, createUser, sendStaffEvent } from './support/api';
import { getText, openApp } from './support/app';

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('shows the hold’s end date unshifted', async ({ page }) => {
      const session = await createUser();
      const savedPackage = await createPackage(session);
      await sendStaffEvent(session, savedPackage, 'arrived');
      const { packages } = await callApi<PackageList>('GET /packages', undefined, session.token);
      const holdEnd = new Date(packages[0]!.holdEndDate!);

      await openApp(page, `/package/${savedPackage.id}`, session);

      const expectedDate = holdEnd.toLocaleDateString('en-US', { month: 'short', day: 'numeric', timeZone: 'UTC' });
      await expect(getText(page, `Held until ${expectedDate}`)).toBeVisible();
    });
  });
}
