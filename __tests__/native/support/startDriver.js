import { spawn } from 'node:child_process';
import { once } from 'node:events';
import readline from 'node:readline';

/** Starts a driver process, which answers requests in the order they are sent. */
export const startDriver = ([command, ...args]) => {
  const child = spawn(command, args, { stdio: ['pipe', 'pipe', 'inherit'] });
  const closed = once(child, 'close');
  // A write after the exit is reported by sendRequest.
  child.stdin.on('error', () => {});
  const lines = readline.createInterface({ input: child.stdout });
  const lineIterator = lines[Symbol.asyncIterator]();

  return {
    async sendRequest(request) {
      child.stdin.write(`${JSON.stringify(request)}\n`);
      const { value, done } = await lineIterator.next();
      if (done) {
        throw new Error(`The driver exited during ${request.method}`);
      }
      const { result = null, error } = JSON.parse(value);
      if (error !== undefined) {
        throw new Error(error);
      }
      return result;
    },

    stop() {
      child.stdin.end();
      return closed;
    },
  };
};
