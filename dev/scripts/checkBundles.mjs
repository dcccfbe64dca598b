// Makes the release bundles, compiles them to Hermes bytecode, and checks that nothing from dev/ is in them.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/bundles';
const HERMESC_DIRECTORIES = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const DEVELOPMENT_SOURCE =
  /^(dev|__tests__|node_modules\/(react-dom|react-native-web))\//;

const runCommand = (command, commandArguments) =>
  execFileSync(command, commandArguments, { stdio: 'inherit' });

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  runCommand('npx', [
    ...[
      'react-native',
      'bundle',
      '--platform',
      platform,
      '--dev',
      'false',
      '--entry-file',
      'index.js',
    ],
    // Hermes release builds skip minification too.
    ...[
      '--minify',
      'false',
      '--bundle-output',
      bundlePath,
      '--sourcemap-output',
      `${bundlePath}.map`,
    ],
  ]);
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);

  const sources = JSON.parse(readFileSync(`${bundlePath}.map`)).sources.map(
    source => path.relative('.', source),
  );
  assert(
    sources.includes('platform/native/sharedStore.js'),
    `The ${platform} bundle lacks the native bridges`,
  );
  assert.deepEqual(
    sources.filter(source => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  console.log(
    `${platform}: ${sources.length} modules, ${statSync(`${bundlePath}.hbc`).size} bytes of bytecode, none from dev/`,
  );
}
