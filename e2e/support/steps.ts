import { expect, type Locator, type Page } from '@playwright/test';
import { DEMO_LOGIN } from '../../dev/server/settings';

export const STORE_NAME = 'Harbour Opticians';
export const STAFF_PIN = '4826';

interface NewClient {
  firstName: string;
  lastName: string;
  pd?: string;
}

/** The PD is that of the woman in dev/portraits, whom the camera shows first. */
const DEFAULT_CLIENT: NewClient = { firstName: 'Amara', lastName: 'Okafor', pd: '61' };

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function enterPin(page: Page, pin = STAFF_PIN): Promise<void> {
  for (const digit of pin) {
    await getButton(page, digit).click();
  }
}

/** Starts on Sign-in. */
export async function signIn(page: Page, { email, password } = DEMO_LOGIN): Promise<void> {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await getButton(page, 'Sign in').click();
}

/** Starts on first-time setup and ends on Client List. */
export async function setUpStore(page: Page): Promise<void> {
  await fillField(page, 'Store name', STORE_NAME);
  await getButton(page, 'Continue').click();
  await enterPin(page);
  await expect(getHeading(page, 'Repeat the PIN')).toBeVisible();
  await enterPin(page);
  await expect(getHeading(page, 'Clients')).toBeVisible();
}

/** Opens the app on a new tablet and ends on Client List. The first sync may still be running. */
export async function signInAndSetUp(page: Page): Promise<void> {
  await page.goto('/');
  await signIn(page);
  await setUpStore(page);
}

/** Starts on Client List and ends on Client Detail. */
export async function addClient(page: Page, client = DEFAULT_CLIENT): Promise<void> {
  await getButton(page, 'New client').first().click();
  await fillField(page, 'First name', client.firstName);
  await fillField(page, 'Last name', client.lastName);
  await fillField(page, 'Pupillary distance', client.pd ?? '');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Browse catalog')).toBeVisible();
}

/** Starts and ends on Client Detail. Saves both portraits of `person` with the detected markers. */
export async function capturePhotos(page: Page, person: 'woman' | 'man' = 'woman'): Promise<void> {
  await getButton(page, 'Capture photos').click();
  await page.getByLabel('Preview camera source').selectOption(`${person}-front`);
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Confirm markers').click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Save photos').click();
  await expect(getButton(page, 'Side photo: adjust markers')).toBeVisible();
}

/** Starts on Client List or Client Detail. */
export async function openCatalog(page: Page): Promise<void> {
  await getButton(page, /^(Browse catalog|Catalog)$/).click();
  await expect(getHeading(page, 'Catalog')).toBeVisible();
}

/** Starts on Catalog and ends on Frame Detail. `modelName` stays in the search box. */
export async function openFrame(page: Page, modelName: string): Promise<void> {
  await page.getByRole('searchbox').fill(modelName);
  await getButton(page, new RegExp(`^${modelName},`)).click();
  await expect(getHeading(page, modelName)).toBeVisible();
}
