// Runs the given test files, or every file in this directory, against one preview server.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { startDevelopmentServer } from '@/dev/server/preview-server';

/** Each file runs its own Chromium. */
const MAX_CONCURRENT_FILE_COUNT = 2;

function listTestFiles(): string[] {
  const fileNames = readdirSync(__dirname).filter((fileName) => fileName.endsWith('.test.ts'));
  return fileNames.map((fileName) => path.join(__dirname, fileName));
}

async function runTests(testArguments: string[]): Promise<number> {
  const hasFiles = testArguments.some((argument) => argument.endsWith('.test.ts'));
  const nodeArguments = [
    '--import=tsx',
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${MAX_CONCURRENT_FILE_COUNT}`,
    ...testArguments,
    ...(hasFiles ? [] : listTestFiles()),
  ];
  const server = await startDevelopmentServer();
  try {
    const env = { ...process.env, PREVIEW_URL: server.url };
    const [exitCode] = await once(spawn(process.execPath, nodeArguments, { env, stdio: 'inherit' }), 'exit');
    return exitCode ?? 1;
  } finally {
    await server.stop();
  }
}

runTests(process.argv.slice(2)).then((exitCode) => {
  process.exitCode = exitCode;
});
