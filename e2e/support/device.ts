import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../dev/paths';
import { API_PATH } from '../../dev/preview/apiPath';
import { getSwitchKey, type PreviewSwitches } from '../../dev/stand-ins/browser/switches';
import type { PortraitName } from '../../dev/stand-ins/portraits';

export function getPortraitPath(name: PortraitName): string {
  return join(PROJECT_DIRECTORY, 'dev/portraits', `${name}.jpg`);
}

/** Sets a device condition of the open preview. It lasts across reloads. */
export async function setSwitch<Name extends keyof PreviewSwitches>(
  page: Page,
  name: Name,
  value: PreviewSwitches[Name],
): Promise<void> {
  await page.evaluate(
    ([key, text]) => localStorage.setItem(key, text),
    [getSwitchKey(name), value],
  );
}

/**
 * Cuts or restores the tablet's network link. Unlike `context.setOffline`, it leaves the preview's
 * own files reachable, as an installed app's are, so the page can be reloaded while offline.
 */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const apiPattern = `**${API_PATH}/**`;
  if (isOffline) {
    await page.route(apiPattern, route => route.abort('internetdisconnected'));
  } else {
    await page.unroute(apiPattern);
  }
  await setSwitch(page, 'network', isOffline ? 'offline' : 'online');
  await page.evaluate(
    name => window.dispatchEvent(new Event(name)),
    isOffline ? 'offline' : 'online',
  );
}
