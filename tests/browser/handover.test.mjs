import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { launchChromium } from '../../scripts/preview/chromium.mjs';
import { openPreview } from '../../scripts/preview/openPreview.mjs';
import { startPreviewServer, startTemporaryApi } from '../../scripts/preview/processes.cjs';

let api;
let previewServer;
let browser;

before(async () => {
  api = await startTemporaryApi();
  previewServer = await startPreviewServer();
  browser = await launchChromium();
});

after(() => Promise.all([browser?.close(), previewServer?.stop(), api?.stop()]));

function openPhone(options) {
  return openPreview(browser, {
    previewUrl: previewServer.url,
    apiPort: api.port,
    scale: 1,
    ...options,
  });
}

function pressButton({ page }, name) {
  return page.getByRole('button', { name }).click();
}

async function signUp(phone, email) {
  await phone.page.getByLabel('E-mail address').fill(email);
  await pressButton(phone, 'Send me a code');
  await phone.page.getByText('Check your e-mail').waitFor();
  await phone.page.getByLabel('Sign-in code').fill(await phone.getSignInCode(email));
  await pressButton(phone, 'Allow location');
}

async function parkNewCar(phone) {
  await pressButton(phone, 'Park here');
  await phone.page.getByLabel('Nickname').fill('Panda');
  await phone.page.getByLabel('Plate').fill('AB123CD');
  await pressButton(phone, /^Park until/);
}

test('a space passes from one driver to another without a reload', async () => {
  const seeker = await openPhone({ email: 'second-driver@example.com' });
  await seeker.page.getByText('No shared spaces nearby').waitFor();
  const sharer = await openPhone({ deviceState: { locationPermission: 'undetermined' } });
  await signUp(sharer, 'first-driver@example.com');
  await parkNewCar(sharer);

  await pressButton(sharer, 'I’m leaving');
  // The periodic refetch takes 60 seconds, so within this timeout only the socket can add the marker.
  await seeker.page.getByRole('button', { name: /^Free now/ }).click({ timeout: 30_000 });
  await pressButton(seeker, 'I took it');

  await seeker.page.getByText('The space is yours').waitFor();
  await sharer.page.getByRole('button', { name: /^3 credits/ }).waitFor();
  assert.deepEqual([...sharer.consoleProblems, ...seeker.consoleProblems], []);
});
