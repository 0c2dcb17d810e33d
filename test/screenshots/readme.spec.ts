import { SAMPLE_LOGINS } from '../../dev/sample/people';
import { expect, test } from '../e2e/support/fixtures';

test("the README's screenshots", async ({ openApp }) => {
  const app = await openApp(SAMPLE_LOGINS.creator);
  async function saveScreenshot(name, readyLocator) {
    await expect(readyLocator.first()).toBeVisible();
    await app.waitUntilSettled();
    await app.page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await saveScreenshot('groups', app.getByRole('button', /^Northfield Institute, \d+ relevant/));
  await app.tapTab('Relevant');
  await saveScreenshot('relevant', app.getByTestId('digest-card'));
  await app.tapTab('Groups');
  await app.openGroup({ name: 'Product Makers' });
  await saveScreenshot('chat', app.getByText(/^New$/));
  await app.page.emulateMedia({ colorScheme: 'dark' });
  await app.tapTab('Relevant');
  await app.fillField('Message', 'Any good figma course? #design ');
  await saveScreenshot('tagging', app.getByText(/reaches/));
});
