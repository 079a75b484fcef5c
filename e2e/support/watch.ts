import type { Locator, Page } from '@playwright/test';

/** Widens the window until the fake watch fits beside the phone, and returns its panel. */
export async function showWatch(page: Page): Promise<Locator> {
  await page.setViewportSize({ width: 960, height: 852 });
  return page.getByRole('region', { name: 'Watch' });
}

export async function tapWatchButtons(watch: Locator, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await watch.getByRole('button', { name, exact: true }).click();
}

export async function setPhoneInRange(watch: Locator, isInRange: boolean): Promise<void> {
  await watch.getByRole('checkbox', { name: 'Phone in range' }).setChecked(isInRange);
}
