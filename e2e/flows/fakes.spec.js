import { COMPONENT_NAMES, listMemberPaths, MEMBER_PATHS } from '../../dev/fakes/adapterContract';
import { expect, test } from './fixtures';

test('the browser fakes have every member of the adapter contract', async ({ page }) => {
  await page.goto('/');
  const adaptersHandle = await page.waitForFunction(() => window.adapters);

  const memberPaths = await adaptersHandle.evaluate(listMemberPaths);

  expect(memberPaths).toEqual(expect.arrayContaining([...MEMBER_PATHS, ...COMPONENT_NAMES]));
});
