import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  NAMES.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);

/** This list takes the place of Playwright's own. */
const FEATURES_OFF = [
  // Even headless, these cost a second of CPU for each window.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  // These would use the network.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These get in the way of automation.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

/** How Playwright starts this machine's own browser. Off the PATH, it looks for Chrome. */
export const CHROMIUM = {
  ...(executablePath ? { executablePath } : { channel: 'chrome' }),
  args: [
    // WebGL in software, and the rest of the page without it, which is far cheaper.
    '--enable-unsafe-swiftshader',
    '--disable-gpu',
    `--disable-features=${FEATURES_OFF.join()}`,
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
};
