/** `npm run check:bundles`: exports the iOS and Android bundles, and checks their size and contents. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTES = 6_000_000;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJsonFile<T>(filePath: string): T {
  return JSON.parse(readFileSync(filePath, 'utf8')) as T;
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync('expo', ['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = readJsonFile<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const bundleBytes = statSync(bundlePath).size;
  const { sources } = readJsonFile<{ sources: string[] }>(`${bundlePath}.map`);
  console.log(`${platform}: ${bundleBytes} bytes from ${sources.length} modules`);

  assert(sources.includes('/src/Root.tsx'), `${platform} source map does not list /src/Root.tsx`);
  const developmentSources = sources.filter((source) => /^\/(dev|tests)\//.test(source));
  assert.deepEqual(developmentSources, [], `${platform} bundle contains ${developmentSources.join(', ')}`);
  assert(
    bundleBytes <= MAX_BUNDLE_BYTES,
    `${platform} bundle has ${bundleBytes} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
  );
}
