import {
  KOTLIN_DIRECTORY,
  SWIFT_DIRECTORIES,
  listFiles,
} from '../project/support/projectFiles';
import { TOOL_TIMEOUT_MS, runTool } from './support/buildDriver';

jest.setTimeout(TOOL_TIMEOUT_MS);

test.each(SWIFT_DIRECTORIES)(
  'every Swift file in %s parses',
  async directory => {
    const sources = listFiles([directory], /\.swift$/);
    const { stderr } = await runTool('swiftc', ['-parse', ...sources]);
    expect(stderr).toBe('');
  },
);

test('every Kotlin file parses and passes ktlint', async () => {
  const sources = listFiles([KOTLIN_DIRECTORY, '__tests__/native'], /\.kt$/);
  const { stdout } = await runTool('ktlint', sources);
  expect(stdout).toBe('');
});
