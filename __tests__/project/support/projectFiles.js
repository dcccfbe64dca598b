import fs from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
export const ANDROID_DIRECTORY = 'android/app/src/main';
export const KOTLIN_DIRECTORY = `${ANDROID_DIRECTORY}/java/app/amble/habits`;
export const SWIFT_DIRECTORIES = [
  'ios/Amble',
  'ios/AmbleWidgets',
  'ios/Core',
  'ios/Shared',
];

// Paths are relative to the repository's root.

export const resolvePath = filePath => path.join(ROOT_DIRECTORY, filePath);

export const readText = filePath =>
  fs.readFileSync(resolvePath(filePath), 'utf8');

/** Lists the paths under `directories`, at any depth, that match `pattern`. */
export const listFiles = (directories, pattern) =>
  directories
    .flatMap(directory =>
      fs
        .readdirSync(resolvePath(directory), { recursive: true })
        .map(name => path.join(directory, name)),
    )
    .filter(filePath => pattern.test(filePath))
    .sort();

export const readFiles = (directories, pattern) =>
  listFiles(directories, pattern).map(readText).join('\n');

/** Returns the distinct matches of the global `pattern`, each as its groups joined by a slash. */
export const listMatches = (text, pattern) =>
  [
    ...new Set(
      [...text.matchAll(pattern)].map(match => match.slice(1).join('/')),
    ),
  ].sort();
