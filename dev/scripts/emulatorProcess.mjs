import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const { projectId } = require('../emulators.json');
const { host, port } = require('../../firebase.json').emulators.auth;

export const AUTH_URL = `http://${host}:${port}`;

/** Starts the Firebase emulators, for as long as `command` runs or else until this process is stopped. */
export const spawnEmulators = command => {
  const child = spawn(
    'firebase',
    [
      ...(command ? ['emulators:exec', command] : ['emulators:start']),
      ...['--only', 'auth,firestore,functions', '--project', projectId],
    ],
    {
      // A second signal makes the CLI abandon Firestore's process, so the terminal must not reach it.
      detached: true,
      stdio: ['ignore', 'inherit', 'inherit'],
      // Otherwise the Admin SDK probes for a metadata server, and the CLI for updates.
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      },
    },
  );
  const stopEmulators = () => child.killed || child.kill('SIGINT');
  ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit'].forEach(event =>
    process.on(event, stopEmulators),
  );
  child.on('error', error =>
    console.error(
      `Cannot run "firebase" (${error.code}). Install the Firebase CLI and Java to use sync.`,
    ),
  );
  return child;
};
