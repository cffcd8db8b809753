import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

test('Android builds each patched module from source, not from its prebuilt library', () => {
  const { expo } = JSON.parse(readFileSync('package.json', 'utf8'));

  const prebuiltNames = readdirSync('patches')
    .map((fileName) => fileName.slice(0, fileName.lastIndexOf('+')))
    .filter((name) => existsSync(`node_modules/${name}/local-maven-repo`));

  assert.deepEqual(prebuiltNames, expo.autolinking.android.buildFromSource);
});
