// Waits for the Auth emulator, then creates the test logins.
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';

const require = createRequire(import.meta.url);
const { testLogins } = require('../emulators.json');
const { host, port } = require('../../firebase.json').emulators.auth;

const SIGN_UP_URL = `http://${host}:${port}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=emulator`;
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
  throw new Error(`The Auth emulator did not answer on ${host}:${port}`);
};

for (const login of testLogins) {
  await createLogin(login);
  console.log(`Test login: ${login.email}, password ${login.password}`);
}
