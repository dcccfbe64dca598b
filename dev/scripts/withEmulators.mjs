// Runs the command given as arguments with the emulators up. It shares those of a running `npm run dev`.
import { spawn } from 'node:child_process';
import { AUTH_URL, spawnEmulators } from './emulatorProcess.mjs';

const command = process.argv.slice(2).join(' ');
const areEmulatorsRunning = await fetch(AUTH_URL).then(
  response => response.ok,
  () => false,
);
const child = areEmulatorsRunning
  ? spawn(command, { shell: true, stdio: 'inherit' })
  : spawnEmulators(command);

child.on('close', code => process.exit(code === 0 && !child.killed ? 0 : 1));
