import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  NAMES.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);

/** How Playwright starts this machine's own browser. Off the PATH, it looks for Chrome. */
export const CHROMIUM = {
  ...(executablePath ? { executablePath } : { channel: 'chrome' }),
  // WebGL in software, and the rest of the page without it, which is far cheaper.
  args: ['--enable-unsafe-swiftshader', '--disable-gpu', '--disable-quic'],
};
