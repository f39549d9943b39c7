import type { Page, Request } from '@playwright/test';
import { API_PATH } from '../dev/preview/apiPath';
import { expect, test } from './support/fixtures';
import {
  capturePhotos,
  enterPin,
  fillField,
  getButton,
  getHeading,
  openFrame,
  signInAndSetUp,
} from './support/steps';

const CLIENT_FIELDS = {
  'First name': 'Zephyrine',
  'Last name': 'Quillfeather',
  Phone: '5550199887',
  Notes: 'Sensitive-nosebridge',
};
const MAX_TAPS_TO_FIRST_TRY_ON = 12;

async function recordClient(page: Page): Promise<void> {
  await getButton(page, 'New client').click();
  for (const [label, text] of Object.entries(CLIENT_FIELDS)) {
    await fillField(page, label, text);
  }
  await getButton(page, 'Save').click();
}

function describeRequest(request: Request): string {
  return JSON.stringify([decodeURI(request.url()), request.headers(), request.postData()]);
}

test('a full visit sends no client data and contacts only our server', async ({
  page,
  context,
  baseURL,
}) => {
  const requests: Request[] = [];
  context.on('request', request => {
    if (!/^(blob|data):/.test(request.url())) {
      requests.push(request);
    }
  });

  await signInAndSetUp(page);
  await recordClient(page);
  await capturePhotos(page);
  await getButton(page, 'Start client mode').click();
  await openFrame(page, 'Marlow');
  await getButton(page, 'Try on').click();
  await getButton(page, 'Save snapshot').click();
  await expect(page.getByRole('alert').filter({ hasText: /saved/i })).toBeVisible();
  await getButton(page, 'Leave client mode').click();
  await enterPin(page);
  await expect(getButton(page, /^Marlow,.*Favourite$/)).toBeVisible();

  const origins = new Set(requests.map(request => new URL(request.url()).origin));
  expect([...origins]).toEqual([new URL(baseURL as string).origin]);
  const uploads = requests.filter(request => request.method() !== 'GET');
  expect(uploads.map(request => new URL(request.url()).pathname)).toEqual([
    `${API_PATH}/auth/sign-in`,
  ]);
  const traffic = requests.map(describeRequest).join('\n');
  expect(traffic).not.toMatch(new RegExp(Object.values(CLIENT_FIELDS).join('|'), 'i'));
});

test('a new client reaches a first try-on within twelve taps', async ({ page }) => {
  await signInAndSetUp(page);
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.evaluate("addEventListener('pointerdown', () => countTap(), true)");

  await recordClient(page);
  await capturePhotos(page);
  await getButton(page, 'Browse catalog').click();
  await openFrame(page, 'Marlow');
  await getButton(page, 'Try on').click();

  await expect(getHeading(page, 'Marlow')).toBeVisible();
  await expect(getButton(page, 'Save snapshot')).toBeEnabled();
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAPS_TO_FIRST_TRY_ON);
});
