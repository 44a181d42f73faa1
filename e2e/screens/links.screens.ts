import { SERVER_URL } from '../support/environment';
import { captureScreen, expect, test } from '../support/fixtures';

const PATH_BY_SCREEN_NAME = {
  'link-sign-in': '/links/sign-in?code=7K2M9XQ4B3TZ',
  'link-invitation': '/links/invitation?code=7K2M9XQ4B3TZ',
  'link-incomplete': '/links/invitation?code=7K2M',
};

test('accessibility: the pages behind mailed links', async ({ page }) => {
  for (const [screenName, path] of Object.entries(PATH_BY_SCREEN_NAME)) {
    await page.goto(`${SERVER_URL}${path}`);
    await expect(page.getByRole('main')).toBeVisible();
    await captureScreen(page, screenName);
  }
});
