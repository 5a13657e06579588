import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

// Checks the export in dist/: no development code, and the size budget of each platform.

const OUTPUT_DIRECTORY = 'dist';
const MAX_PLATFORM_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|bench|scripts)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

const readJson = <Value>(fileName: string): Value =>
  JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const sources = readJson<{ sources: string[] }>(`${bundle}.map`).sources.map((source) =>
    source.replace(process.cwd(), ''),
  );
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(
      `The ${platform} source map does not list /src/App.tsx, so it cannot be checked`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }

  const byteCount = Array.from(new Set([bundle, ...assets.map((asset) => asset.path)]))
    .map((fileName) => statSync(path.join(OUTPUT_DIRECTORY, fileName)).size)
    .reduce((total, size) => total + size);
  if (byteCount > MAX_PLATFORM_BYTES) {
    throw new Error(
      `The ${platform} export has ${byteCount} bytes; the limit is ${MAX_PLATFORM_BYTES}`,
    );
  }
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB with assets, no development code`);
}
