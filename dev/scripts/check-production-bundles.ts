/** Fails when a production bundle holds development code. Run it after `npm run export:production`. */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
/** Expo lists each module by its path from the project root, with a leading slash. */
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|bench)\/|^(?!\/node_modules\/).*\/__tests__\//;

function listSources(bundleDirectory: string): string[] {
  const fileNames = existsSync(bundleDirectory) ? readdirSync(bundleDirectory) : [];
  return fileNames
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap: { sources: string[] } = JSON.parse(
        readFileSync(path.join(bundleDirectory, fileName), 'utf8'),
      );
      return sourceMap.sources;
    });
}

function findProblems(sources: string[]): string[] {
  // Without the entry point, the maps are missing or their paths have a form that the pattern cannot match.
  if (!sources.includes(ENTRY_SOURCE)) return [`no source map lists ${ENTRY_SOURCE}`];
  return sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `the bundle holds ${source}`);
}

const exportDirectory = process.argv[2] ?? 'dist';
for (const platform of PLATFORMS) {
  const sources = listSources(path.join(exportDirectory, '_expo/static/js', platform));
  const problems = findProblems(sources);
  for (const problem of problems) console.error(`${platform}: ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
  else console.log(`${platform}: ${sources.length} modules, none from dev/, tests/ or bench/`);
}
