import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

/** Launch options for the Chromium that `CHROMIUM_PATH` names, or else the first one on PATH. */
export function chromiumLaunchOptions() {
  const setting = process.env.CHROMIUM_PATH;
  const executablePath = (setting ? [setting] : NAMES).map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      setting
        ? `CHROMIUM_PATH is "${setting}", but there is no program there.`
        : 'Chromium was not found on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome program.',
    );
  }
  return { executablePath, args: ['--disable-quic', '--enable-unsafe-swiftshader'] };
}
