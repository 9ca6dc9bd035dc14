import type { Page } from '@playwright/test';
import { addMonths, format, setDate, subDays } from 'date-fns';

import { parseCalendarDate, toNewYorkDate } from '../../src/domain/calendarDate';
import type { AppPage } from '../AppPage';
import { expect, test } from '../fixtures';

const today = toNewYorkDate(new Date());
const dueDate = setDate(addMonths(parseCalendarDate(today), 1), 20);

// The calendar opens on the browser's month, which must not end during a test.
test.beforeEach(({ page }) => page.clock.setSystemTime(`${today}T12:00:00-05:00`));

async function chooseDueDate(app: AppPage) {
  await app.pressButton('Due date');
  await app.pressButton('Next');
  await app.selectCalendarDay(dueDate);
}

async function swipeRow(page: Page, title: string) {
  await page.getByRole('checkbox', { name: title }).waitFor();
  const row = (await page.getByRole('button', { name: title }).boundingBox())!;
  const centerY = row.y + row.height / 2;
  await page.mouse.move(row.x + row.width - 10, centerY);
  await page.mouse.down();
  await page.mouse.move(row.x + 60, centerY, { steps: 15 });
  await page.mouse.up();
}

test('a purchase from the locked reminder keeps the form and schedules the reminder', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('Deadlines');
  await app.pressButton('Add deadline');
  await page.getByRole('radio', { name: 'Inspection' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Camry inspection');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Woodside, bring the registration');

  await page.getByRole('switch', { name: 'Remind me' }).click();
  await app.pressButton(/free trial/);
  await app.pressButton('Turn on reminders and alerts');

  await expect(page.getByRole('switch', { name: 'Remind me' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Inspection' })).toBeChecked();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Camry inspection');
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue(
    'Woodside, bring the registration',
  );

  await chooseDueDate(app);
  await app.pressButton('Save');
  await expect(page.getByRole('button', { name: 'Camry inspection' })).toContainText(
    format(dueDate, 'MMM d'),
  );

  await app.pressButton('Open dev menu');
  await app.pressButton(
    `Tap reminder: Camry inspection ${format(subDays(dueDate, 7), 'MMM d, yyyy')}, 9:00 AM`,
  );
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Camry inspection');
});

test('offline, a swipe deletes a deadline only after confirmation', async ({
  app,
  page,
  context,
}) => {
  await app.launch();
  await app.openTab('Deadlines');
  await app.pressButton('Drug test');
  await context.setOffline(true);
  await chooseDueDate(app);
  await app.pressButton('Save');

  await swipeRow(page, 'Drug test');
  await app.pressButton('Cancel');
  await app.pressButton('Drug test');
  await app.pressButton('Back');

  await swipeRow(page, 'Drug test');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(app.getText('No deadlines yet')).toBeVisible();
});
