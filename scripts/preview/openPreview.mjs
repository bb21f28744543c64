// The first request makes Metro build the bundle.
const BUNDLE_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 60_000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

const GRANTED_PERMISSIONS = {
  locationPermission: 'granted',
  notificationPermission: 'granted',
  cameraPermission: 'granted',
};

/**
 * Opens the preview on a new fake phone, without its controls.
 *
 * @param {import('playwright-core').Browser} browser
 * @param {object} options
 * @param {string} options.previewUrl
 * @param {number} options.apiPort
 * @param {string} [options.email] Opens the app signed in to this account, creating it if needed.
 * @param {object} [options.deviceState] See `dev/fakes/deviceState.js`. Permissions are granted by
 *   default.
 */
export async function openPreview(
  browser,
  {
    previewUrl,
    apiPort,
    email,
    deviceState,
    width = 390,
    height = 844,
    scale = 2,
    theme = 'light',
    language = 'en',
  },
) {
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: scale,
    colorScheme: theme,
    locale: language === 'it' ? 'it-IT' : 'en-GB',
    timezoneId: 'Europe/Rome',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(BUNDLE_TIMEOUT_MS);
  await context.route(
    ({ hostname }) => !LOOPBACK_HOSTNAMES.includes(hostname),
    (route) => route.abort(),
  );
  // Hot reloading would restart the app when a source file is saved during a run.
  await context.routeWebSocket('**/hot', () => {});
  await context.addInitScript(
    (state) => {
      if (!localStorage.getItem('preview.device')) {
        localStorage.setItem('preview.device', JSON.stringify(state));
      }
    },
    { ...GRANTED_PERMISSIONS, ...deviceState },
  );

  const page = await context.newPage();
  const consoleProblems = [];
  page.on('pageerror', (error) => consoleProblems.push(error.stack));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) consoleProblems.push(message.text());
  });

  const phone = {
    page,
    /** Uncaught errors, console errors and warnings so far. */
    consoleProblems,
    setDeviceState: (changes) =>
      page.evaluate((value) => window.cedoPreview.changeSettings(value), changes),
    getDeviceState: () => page.evaluate(() => window.cedoPreview.device.getState()),
    /** Advances the server's clock and sets this phone's to it. Pass 0 for a second phone. */
    advanceClock: (seconds) =>
      page.evaluate((value) => window.cedoPreview.advanceClock(value), seconds),
    getSignInCode: (address) =>
      page.evaluate((value) => window.cedoPreview.getSignInCode(value), address),
    close: () => context.close(),
  };

  await page.goto(`${previewUrl}/?controls=off&apiPort=${apiPort}`);
  if (email) {
    await phone.advanceClock(0);
    phone.account = await page.evaluate((value) => window.cedoPreview.storeSession(value), email);
    await page.reload();
  }
  return phone;
}
