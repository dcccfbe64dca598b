// Runs the Firebase emulators: until stopped, or for as long as the command given as arguments.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const { projectId } = require('../emulators.json');
const { host, port } = require('../../firebase.json').emulators.auth;

const command = process.argv.slice(2).join(' ');

const areEmulatorsRunning = () =>
  fetch(`http://${host}:${port}/`).then(
    response => response.ok,
    () => false,
  );

const spawnEmulators = () =>
  spawn(
    'firebase',
    [
      ...(command ? ['emulators:exec', command] : ['emulators:start']),
      ...['--only', 'auth,firestore,functions', '--project', projectId],
    ],
    {
      stdio: 'inherit',
      // Otherwise the Admin SDK probes for a metadata server, and the CLI for updates.
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      },
    },
  );

// A command shares the emulators of a running `npm run dev`.
const child =
  command && (await areEmulatorsRunning())
    ? spawn(command, { shell: true, stdio: 'inherit' })
    : spawnEmulators();

// The child gets Ctrl-C from the terminal, and needs a moment to stop the emulators.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => child.kill('SIGTERM'));
child.on('exit', code => process.exit(code ?? 1));
child.on('error', error => {
  console.error(
    `Cannot run "firebase" (${error.code}). Install the Firebase CLI and Java to use sync.`,
  );
  process.exit(1);
});
