import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {createTemporaryDirectory, PHONE_PLATFORMS, readJson, runCommand} from './support.mjs';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

const {dependencies, version} = readJson('package.json');
const packageNames = Object.keys(dependencies);

function queryAutolinking(command, platform) {
  const args = ['node_modules/expo/bin/autolinking', command, '--json', '--platform', platform];
  return JSON.parse(runCommand(process.execPath, args));
}

function assertEmpty(names, description) {
  assert(names.length === 0, `${description}: ${names.join(', ')}`);
}

function checkAutolinking(platform) {
  const nativeNames = packageNames.filter(name =>
    PHONE_PLATFORMS.some(directory => existsSync(path.join('node_modules', name, directory))),
  );
  const linkedNames = [
    ...Object.keys(queryAutolinking('react-native-config', platform).dependencies),
    ...queryAutolinking('resolve', platform).modules.map(({packageName}) => packageName),
  ];
  const unlinkedNames = nativeNames.filter(name => !linkedNames.includes(name));
  // verify exits with code 0 even when it finds duplicates.
  const duplicateNames = queryAutolinking('verify', platform).duplicates.map(({name}) => name);

  assertEmpty(unlinkedNames, `Native packages not linked on ${platform}`);
  assertEmpty(duplicateNames, 'Native packages installed more than once');
  console.log(`${platform}: ${nativeNames.length} native dependencies linked`);
}

function checkCodegen(platform) {
  const outputDirectory = createTemporaryDirectory();
  runCommand(process.execPath, [CODEGEN_SCRIPT, '-p', '.', '-t', platform, '-o', outputDirectory]);
  const fileNames = readdirSync(outputDirectory, {recursive: true}).map(filePath => path.basename(filePath));
  const specNames = packageNames.flatMap(
    name => readJson(`node_modules/${name}/package.json`).codegenConfig?.name ?? [],
  );
  const missingNames = specNames.filter(name => !fileNames.includes(`${name}.h`));

  assertEmpty(missingNames, `Codegen specs without a header on ${platform}`);
  console.log(`${platform}: ${specNames.length} codegen specs generated`);
}

// Gradle reads the version from package.json, but Xcode keeps its own copy.
function checkIosVersion() {
  const project = readFileSync('ios/Cuspline.xcodeproj/project.pbxproj', 'utf8');
  const iosVersions = [...new Set(project.match(/(?<=MARKETING_VERSION = )[^;]+/g))];

  assert.deepEqual(iosVersions, [version], `MARKETING_VERSION must be ${version}, found ${iosVersions.join(', ')}`);
}

for (const platform of PHONE_PLATFORMS) {
  checkAutolinking(platform);
  checkCodegen(platform);
}
checkIosVersion();
