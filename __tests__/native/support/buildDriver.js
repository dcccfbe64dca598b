import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import {
  KOTLIN_DIRECTORY,
  ROOT_DIRECTORY,
  listFiles,
  readText,
  resolvePath,
} from '../../project/support/projectFiles';

export const TOOL_TIMEOUT_MS = 240000;

const SUPPORT_DIRECTORY = '__tests__/native/support';
const OUTPUT_DIRECTORY = resolvePath('build/native-tests');
const GSON_JAR = process.env.GSON_JAR ?? '/usr/share/java/gson.jar';

/** Rejects with the tool's output when it exits with an error. */
export const runTool = (command, args) =>
  promisify(execFile)(command, args, { cwd: ROOT_DIRECTORY }).catch(error => {
    throw new Error(
      error.code === 'ENOENT'
        ? `${command} is not on PATH. See docs/native.md.`
        : `${command} exited with ${error.code}:\n${error.stdout}${error.stderr}`,
    );
  });

/** Resolves to the path of the output, which is reused until a source, a flag or PATH changes. */
const compileSources = async (compiler, sources, flags, extension = '') => {
  const hash = createHash('sha256')
    .update([process.env.PATH, ...flags, ...sources.map(readText)].join('\0'))
    .digest('hex');
  const outputPath = path.join(OUTPUT_DIRECTORY, `${hash}${extension}`);
  if (!fs.existsSync(outputPath)) {
    // Jest workers may compile at the same time.
    const temporaryPath = path.join(
      OUTPUT_DIRECTORY,
      `worker${process.pid}${extension}`,
    );
    fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    await runTool(compiler, [...sources, ...flags, temporaryPath]);
    fs.renameSync(temporaryPath, outputPath);
  }
  return outputPath;
};

const buildSwiftDriver = async () => [
  await compileSources(
    'swiftc',
    listFiles(['ios/Core', SUPPORT_DIRECTORY], /\.swift$/),
    ['-swift-version', '5', '-o'],
  ),
];

const buildKotlinDriver = async () => {
  const jarPath = await compileSources(
    'kotlinc',
    listFiles([`${KOTLIN_DIRECTORY}/core`, SUPPORT_DIRECTORY], /\.kt$/),
    ['-language-version', '2.1', '-cp', GSON_JAR, '-include-runtime', '-d'],
    '.jar',
  );
  return ['java', '-cp', [jarPath, GSON_JAR].join(path.delimiter), 'DriverKt'];
};

/** Compiles the app's platform-free sources with the driver, and resolves to its command line. */
export const buildDriver = language =>
  language === 'Swift' ? buildSwiftDriver() : buildKotlinDriver();
