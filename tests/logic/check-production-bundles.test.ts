import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

function checkBundles(sourcesByPlatform: Record<string, string[]>) {
  const exportDirectory = mkdtempSync(path.join(tmpdir(), 'demarc-export-'));
  for (const [platform, sources] of Object.entries(sourcesByPlatform)) {
    const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
    mkdirSync(bundleDirectory, { recursive: true });
    writeFileSync(path.join(bundleDirectory, 'index.hbc.map'), JSON.stringify({ sources }));
  }
  const result = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/scripts/check-production-bundles.ts', exportDirectory],
    { encoding: 'utf8' },
  );
  rmSync(exportDirectory, { recursive: true });
  return { exitCode: result.status, errorOutput: result.stderr.trim() };
}

test('the bundle check accepts a dependency that has its own dev directory', () => {
  const sources = ['/index.ts', '/node_modules/expo/dev/tools.js'];

  assert.equal(checkBundles({ android: sources, ios: sources }).exitCode, 0);
});

test('the bundle check names a module from dev/', () => {
  const result = checkBundles({ android: ['/index.ts'], ios: ['/index.ts', '/dev/billing.fake.ts'] });

  assert.deepEqual(result, { exitCode: 1, errorOutput: 'ios: the bundle holds /dev/billing.fake.ts' });
});

test('the bundle check fails when a platform has no source map', () => {
  const result = checkBundles({ ios: ['/index.ts'] });

  assert.deepEqual(result, { exitCode: 1, errorOutput: 'android: no source map lists /index.ts' });
});
