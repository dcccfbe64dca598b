// Runs the Firebase emulators: until stopped, or for as long as the command given as arguments.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const { projectId } = createRequire(import.meta.url)('../emulators.json');

const command = process.argv.slice(2).join(' ');
const firebase = spawn(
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
    },
  },
);

// Waits for the CLI, which needs a moment to stop the emulators.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => firebase.kill('SIGTERM'));
firebase.on('exit', code => process.exit(code ?? 1));
firebase.on('error', error => {
  console.error(
    `Cannot run "firebase" (${error.code}). Install the Firebase CLI and Java to use sync.`,
  );
  process.exit(1);
});
