/** Exports the production app for both platforms, and fails on development code or excess size. */
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'out/export';
const MAX_BYTECODE_BYTES = 5_500_000;
const MAX_TOTAL_BYTES = 8_000_000;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readExportedJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8')) as Value;
}

function getExportedSize(filePaths: string[]): number {
  return [...new Set(filePaths)].reduce(
    (total, filePath) => total + statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
    0,
  );
}

execFileSync('expo', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  env: { API_URL: 'https://api.example.com', ...process.env },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');
assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  const devSources = sources.filter((source) => /^\/(dev|test|e2e)\//.test(source));
  const bytecodeBytes = getExportedSize([bundle]);
  const totalBytes = bytecodeBytes + getExportedSize(assets.map((asset) => asset.path));
  console.log(`${platform}: ${bytecodeBytes} bytes of bytecode, ${totalBytes} bytes with assets`);

  assert(
    sources.includes('/src/App.tsx'),
    `The ${platform} source map does not list /src/App.tsx.`,
  );
  assert(devSources.length === 0, `The ${platform} bundle holds ${devSources.join(', ')}.`);
  assert(
    bytecodeBytes <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes.`,
  );
  assert(totalBytes <= MAX_TOTAL_BYTES, `The ${platform} export exceeds ${MAX_TOTAL_BYTES} bytes.`);
}
