// Serves the preview and runs the emulators. The preview works without them.
import { createServer } from 'vite';
import { spawnEmulators } from './emulatorProcess.mjs';
import { createTestLogins } from './testLogins.mjs';

const server = await createServer();
await server.listen();
server.printUrls();

const emulators = spawnEmulators();
const emulatorsClosed = new Promise(resolve => emulators.on('close', resolve));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => emulatorsClosed.then(() => process.exit()));
}

await createTestLogins().catch(error => console.error(error.message));
server.printUrls();
