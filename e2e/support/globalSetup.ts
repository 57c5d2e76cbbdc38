import { execSync } from 'node:child_process';

import { APP_URL, getTestDatabaseUrl } from './environment';

/** Metro compiles on the first request, which would otherwise count against the first test's timeout. */
async function compileBundle() {
  const html = await (await fetch(APP_URL, { headers: { Accept: 'text/html' } })).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '';
  const response = await fetch(new URL(bundlePath, APP_URL));
  const bundle = await response.text();
  if (!response.ok) throw new Error(`Metro returned status ${response.status}: ${bundle}`);
}

export default async function setUpTests() {
  process.env.STAFF_KEY = execSync('npm --silent --prefix server run operator -- create-staff-key --all-locations', {
    env: { ...process.env, DATABASE_URL: getTestDatabaseUrl() },
    encoding: 'utf8',
  }).trim();
  await compileBundle();
}
