import { zipSync } from 'fflate';

import { openPreview } from '../preview/openPreview.mjs';
import { repeatMediaChangeEvents } from './pageFunctions.mjs';
import { applyVariant, saveVariants } from './saveVariants.mjs';
import { createTranslator } from './translator.mjs';

const ACTION_TIMEOUT_MS = 40_000;
const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch'];
const LOOPBACK_HOSTNAMES = ['', 'localhost', '127.0.0.1'];
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** Replaces the tile archives with empty ones, which leaves the generated street grid. */
async function blockTileArchives(page) {
  await page.route(/\.zip(\?|$)/, (route) => route.fulfill({ body: Buffer.from(zipSync({})) }));
  await page.addInitScript(() => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync('.leaflet-control-attribution { display: none }');
    document.adoptedStyleSheets.push(styleSheet);
  });
}

/**
 * Opens the signed-out app for a scenario. Where a method takes a `text`, that is a translation
 * key or a RegExp.
 */
export async function openPhone(browser, options) {
  const { previewUrl, apiPort, variants, scale, hasTiles, screenPattern } = options;
  const [{ language }] = variants;
  const preview = await openPreview(browser, { previewUrl, apiPort, scale, ...variants[0] });
  const { page } = preview;
  const createTextPattern = createTranslator(language);
  const toPattern = (text) => (text instanceof RegExp ? text : createTextPattern(text));
  const expectedProblems = [];
  const externalRequests = [];

  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('request', (request) => {
    if (!LOOPBACK_HOSTNAMES.includes(new URL(request.url()).hostname)) {
      externalRequests.push(`Request to an outside host: ${request.url()}`);
    }
  });
  await page.addInitScript(repeatMediaChangeEvents);
  if (!hasTiles) await blockTileArchives(page);
  await preview.advanceClock(0);
  await applyVariant(page, variants[0]);

  function interceptApi(pathPattern, handleRoute) {
    const isMatch = (url) => url.port === String(apiPort) && pathPattern.test(url.pathname);
    return page.route(isMatch, handleRoute);
  }

  const phone = {
    ...preview,

    async signIn({ email }) {
      await preview.advanceClock(0);
      await page.evaluate((value) => window.cedoPreview.storeSession(value), email);
      await page.reload();
    },

    press: (text) =>
      CONTROL_ROLES.map((role) => page.getByRole(role, { name: toPattern(text) }))
        .reduce((union, locator) => union.or(locator))
        .last()
        .click(),
    openTab: (name) =>
      page.getByRole('tab', { name: createTextPattern(`common.tabs.${name}`) }).click(),
    goBack: () => phone.press(new RegExp(`${createTextPattern('common.back').source}$`)),
    fill: (text, value) => page.getByRole('textbox', { name: toPattern(text) }).fill(value),

    /** Waits for a text or an accessible name. */
    waitForText: (text) =>
      page
        .getByText(toPattern(text))
        .or(page.getByLabel(toPattern(text)))
        .filter({ visible: true })
        .first()
        .waitFor(),

    /** Saves the screen once it shows `text`, and once any toast has gone. */
    async capture(name, text) {
      await phone.waitForText(text);
      if (!screenPattern.test(name)) return;
      await page.getByRole('status').waitFor({ state: 'hidden' });
      await saveVariants(page, name, options);
    },

    /** Saves the first variant alone, because a toast lasts only seconds. */
    async captureToast(name) {
      await page.getByRole('status').waitFor();
      if (!screenPattern.test(name)) return;
      await saveVariants(page, name, { ...options, variants: variants.slice(0, 1) });
    },

    /** Returns a function that lets the requests continue. */
    async holdRequests(pathPattern) {
      const { promise, resolve } = Promise.withResolvers();
      await interceptApi(pathPattern, (route) => promise.then(() => route.fallback()));
      return resolve;
    },

    failRequests(pathPattern, { status = 500, json } = {}) {
      phone.expectProblem(new RegExp(`status of ${status}`));
      return interceptApi(pathPattern, (route) =>
        route.fulfill({ status, json, headers: CORS_HEADERS }),
      );
    },

    /** Returns the app to the foreground, which refetches its stale queries. */
    refetchQueries: () => preview.setDeviceState({}),

    rewriteResponses: (pathPattern, rewriteBody) =>
      interceptApi(pathPattern, async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: rewriteBody(await response.json()) });
      }),

    /** Allows a console message that the scenario provokes, such as Chromium's for a refusal. */
    expectProblem: (pattern) => expectedProblems.push(pattern),

    listProblems: () =>
      [...preview.consoleProblems, ...externalRequests].filter(
        (problem) => !expectedProblems.some((pattern) => pattern.test(problem)),
      ),

    async close() {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await preview.close();
    },
  };
  return phone;
}
