import type { Locator, Page } from '@playwright/test';
import { button, expect, field, install, openTab, shown } from './app';
import type { BridgeProcess } from './bridge';
import { pair } from './pairing';

export const OFFLINE_BANNER = 'Controls disabled – bridge offline';

export const tilesOf = (page: Page) => page.getByTestId(/^tile-/);

const labelled = (page: Page, testId: RegExp, label: string) =>
  page.getByTestId(testId).filter({ has: page.getByText(label, { exact: true }) });

/** A tile on Controls. */
export const tile = (page: Page, label: string) => labelled(page, /^tile-/, label);

/** A tile's row in the Layout editor. */
export const tileRow = (page: Page, label: string) => labelled(page, /^edit-/, label);

export const turnTo = (page: Page, group: string) =>
  page.getByRole('radio', { name: group }).click();

/** Installs the app, pairs it and opens Controls, connected. */
export async function takeSeat(page: Page, bridge: BridgeProcess): Promise<void> {
  await install(page, 'Skip');
  await pair(page, bridge);
  await button(page, 'Open Controls').click();
  await expect(shown(page, /^Connected to/)).toBeVisible();
}

export async function openEditor(page: Page): Promise<void> {
  await openTab(page, 'Controls');
  await button(page, 'Edit layout').click();
}

/** Fills in a new tile in the Layout editor, short of saving it. */
export async function draftTile(page: Page, label: string, keys: string[]): Promise<void> {
  await button(page, 'Add a tile').click();
  await field(page, 'Label').fill(label);
  await button(page, /^Keys: /).click();
  for (const name of keys) await page.getByRole('checkbox', { name, exact: true }).click();
  await button(page, 'Done').click();
}

export async function centreOf(target: Locator): Promise<{ x: number; y: number }> {
  const box = (await target.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Real touches, several at once, which Playwright's own touchscreen cannot make. */
export async function fingers(page: Page) {
  const session = await page.context().newCDPSession(page);
  const down = new Map<number, { id: number; x: number; y: number }>();
  const place = (type: 'touchStart' | 'touchMove') => async (id: number, at: Locator) => {
    down.set(id, { id, ...(await centreOf(at)) });
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [...down.values()] });
  };
  return {
    touch: place('touchStart'),
    slide: place('touchMove'),
    async lift(id: number) {
      const touchPoints = [down.get(id)!];
      down.delete(id);
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints });
    },
  };
}

/** The bridge's lines about keys, as in "Pressed N (Landing gear)". */
export const keyLog = (bridge: BridgeProcess): string[] =>
  bridge.output().match(/(Pressed|Holding|Released) .*?\)/g) ?? [];
