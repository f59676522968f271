import { lackingRecordings, recording } from '@companion/testing/needs';
import { recordedFiles } from '@companion/testing/provider-recordings';
import { button, expect, field, openTab, photograph, shown } from './support/app';
import { startWithKey, test } from './support/provider';

test('the first scan has the place list, and takes several pictures', async ({
  page,
  provider,
}) => {
  test.skip(lackingRecordings());
  await startWithKey(page, provider, { market: recordedFiles() });
  await openTab(page, 'Hauling');
  await button(page, 'Scan a contract').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, /Choose a screenshot/).click();
  const shots = ['17', '02'].map((id) => recording('contracts', 'images', `shot-${id}.jpg`));
  await (await chooser).setFiles(shots);
  const READING = { timeout: 90_000 };
  await expect(shown(page, 'Reading picture 2 of 2')).toBeVisible(READING);

  // The whole contract comes before the one that is cut off, and fits the screen.
  const loads = button(page, /^\d+ SCU /);
  await expect(loads).toHaveCount(4, READING);
  await expect(button(page, 'Add a load')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await photograph(page, 'review-short');
  await loads.first().click();
  await expect(shown(page, /CRU-L4 Shallow Fields Station/)).toBeVisible();
  await button(page, 'Confirm').dblclick();

  await expect(shown(page, /cut off or unreadable/)).toBeVisible();
  await expect(field(page, 'Deliver to')).toHaveCount(2);
  await photograph(page, 'review-doubts');
  await button(page, 'Discard').click();
  await expect(shown(page, 'Contract saved')).toBeVisible();
});

test('the form asks which gateway is meant, and follows a large amount', async ({
  page,
  provider,
}) => {
  test.skip(lackingRecordings());
  await startWithKey(page, provider, { market: recordedFiles() });
  await openTab(page, 'Hauling');
  await button(page, 'Enter a contract').click();
  const [places, boxes] = [field(page, 'Location'), field(page, 'Boxes')];
  const counts = () =>
    boxes.evaluateAll((all: HTMLInputElement[]) => all.map(({ value }) => value));

  await places.first().fill('hur-l1');
  await expect(shown(page, /Green Glade Station/)).toBeVisible();
  await places.last().fill('Stanton Gateway');
  await expect(shown(page, 'Which one is meant?')).toBeVisible();
  await button(page, 'Stanton Gateway (Nyx)').scrollIntoViewIfNeeded();
  await photograph(page, 'review-gateway');
  await button(page, 'Stanton Gateway (Pyro)').click();
  await expect(places.last()).toHaveValue('Stanton Gateway (Pyro)');

  await field(page, 'SCU per box').last().fill('7');
  await boxes.last().click();
  // The field selects its text from a timer, which keys sent at once can overtake.
  await page.evaluate('new Promise((resume) => setTimeout(resume))');
  await page.keyboard.type('143');
  await expect.poll(counts).toEqual(['31', '9', '143']);
  await page.keyboard.press('Backspace');
  await expect.poll(counts).toEqual(['98', '14']);

  await button(page, 'Remove this stop').first().click();
  await expect(places).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(places.first()).toHaveValue('hur-l1');
  await expect.poll(counts).toEqual(['98', '14']);
});
