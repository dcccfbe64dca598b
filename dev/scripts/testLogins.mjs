import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { AUTH_URL } from './emulatorProcess.mjs';

const { testLogins } = createRequire(import.meta.url)('../emulators.json');

const SIGN_UP_URL = `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=emulator`;
const MAX_ATTEMPTS = 180;

const createLogin = async login => {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
    try {
      return await fetch(SIGN_UP_URL, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(login),
      });
    } catch {
      await sleep(1000);
    }
  }
  throw new Error(`The Auth emulator did not answer at ${AUTH_URL}`);
};

/** Waits for the Auth emulator, then creates the test logins. */
export const createTestLogins = async () => {
  for (const login of testLogins) {
    await createLogin(login);
    console.log(`Test login: ${login.email}, password ${login.password}`);
  }
};
