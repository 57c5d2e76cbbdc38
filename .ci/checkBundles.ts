import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

// Checks the production bundles that `expo export --source-maps` wrote to dist/.

const MAX_BUNDLE_BYTES = 9_000_000;
const DEV_SOURCE_PATTERN = /^\/?(server\/)?(dev|tests|e2e)\/|node_modules\/(maplibre-gl|react-native-web)\//;

type ExportMetadata = { fileMetadata: Record<'ios' | 'android', { bundle: string }> };

const { fileMetadata }: ExportMetadata = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['ios', 'android'] as const) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { size } = statSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));

  assert(sources.includes('/AppRoot.tsx'), `${bundlePath}.map does not list sources relative to the project root`);
  assert(devSources.length === 0, `${bundlePath} contains dev sources: ${devSources.join(', ')}`);
  assert(size < MAX_BUNDLE_BYTES, `${bundlePath} has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} sources, none from dev/`);
}
