import { execFileSync } from 'node:child_process';
import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');

/** Runs one of Expo's commands offline. Throws with its output if it fails. */
export const expo = (args, { cwd = ROOT, profile = 'preview', command = 'cli' } = {}) =>
  execFileSync(process.execPath, [join(ROOT, 'node_modules/expo/bin', command), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      APP_PROFILE: profile,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      CI: '1',
    },
  });

/** A folder that is removed when the suite ends. */
export function scratchFolder() {
  const folder = realpathSync(mkdtempSync(join(tmpdir(), 'jigsaw-build-')));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}
