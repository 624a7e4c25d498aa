import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {PHONE_PLATFORMS, readJson} from './support.mjs';

const OUTPUT_DIRECTORIES = [...PHONE_PLATFORMS.map(platform => `build/${platform}`), 'dist'];
// Metro names a source /js/App.js, and webpack names it webpack://cuspline/./js/App.js.
const SOURCE_PREFIX_PATTERN = /^(webpack:\/\/[^/]*\/\.)?\//;
const DEVELOPMENT_PATH_PATTERN = /^(dev|test)\//;
const REQUIRED_SOURCE_PATH = 'js/App.js';

function readSourcePaths(outputDirectory) {
  return readdirSync(outputDirectory, {recursive: true})
    .filter(fileName => fileName.endsWith('.map'))
    .flatMap(fileName => readJson(path.join(outputDirectory, fileName)).sources)
    .map(source => source.replace(SOURCE_PREFIX_PATTERN, ''));
}

for (const outputDirectory of OUTPUT_DIRECTORIES) {
  const sourcePaths = readSourcePaths(outputDirectory);
  const developmentPaths = sourcePaths.filter(sourcePath => DEVELOPMENT_PATH_PATTERN.test(sourcePath));

  assert(developmentPaths.length === 0, `${outputDirectory} contains ${developmentPaths.join(', ')}`);
  // A missing source map or a new path format would otherwise pass the assertion above.
  assert(
    sourcePaths.includes(REQUIRED_SOURCE_PATH),
    `No source map in ${outputDirectory} lists ${REQUIRED_SOURCE_PATH}`,
  );
  console.log(`${outputDirectory}: ${sourcePaths.length} modules, none from dev/ or test/`);
}
