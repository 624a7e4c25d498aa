import {mkdirSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {PHONE_PLATFORMS, runCommand} from './support.mjs';

const HERMESC_DIRECTORIES = {darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin'};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

// The CLI, the command and the entry file are those of android/app/build.gradle and the Xcode bundling phase.
function buildBundle(platform, bundlePath) {
  runCommand(process.execPath, [
    'node_modules/expo/bin/cli',
    'export:embed',
    `--platform=${platform}`,
    `--entry-file=${path.resolve('index.js')}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

for (const platform of PHONE_PLATFORMS) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  buildBundle(platform, bundlePath);
  runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  console.log(`${bytecodePath}: ${Math.round(statSync(bytecodePath).size / 1000)} kB`);
}
