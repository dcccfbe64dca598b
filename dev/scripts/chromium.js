const fs = require('node:fs');
const path = require('node:path');

const findChromium = () => {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    ['chromium', 'chromium-browser'].map(name => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM ?? candidates.find(fs.existsSync);
  if (!executablePath) {
    throw new Error('chromium is not on PATH. Set CHROMIUM to its path.');
  }
  return executablePath;
};

/** Returns Playwright launch options for the installed Chromium, which can then reach loopback only. */
exports.getLaunchOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
});
