import { expect, test } from './fixtures';
import { captureCard, openTab, pressButton } from './steps';

test('a search highlights its match and opens the card', async ({ page }) => {
  await page.goto('/');
  await captureCard(page, { text: 'Roof of the Café leaks' });
  await openTab(page, 'Search');

  await page.getByLabel('Search cards').fill('cafe');

  const match = page.getByText('Café', { exact: true });
  await expect(match).toHaveCSS('background-color', 'rgb(255, 172, 50)');
  await match.click();
  await expect(page.getByLabel('Card text')).toHaveValue('Roof of the Café leaks');
});

test('a tag filter alone lists its cards', async ({ page }) => {
  await page.goto('/?sample=1');
  await openTab(page, 'Search');

  await pressButton(page, 'Tag filter');
  await page.getByRole('radio', { name: 'urgent' }).click();

  await expect(page.getByRole('button', { name: 'Northside Water' })).toHaveText([
    /Pump 2 discharge flange/,
    /Vertical crack/,
  ]);
});
