import { expect, test } from './support/fixtures';
import { createReadyItems, JUMPER_PHOTOS, openItem } from './support/items';
import { getButton, getVisibleText, openTab } from './support/locators';

test(
  'A create call that is applied after a retry yields one draft',
  { tag: '@fault' },
  async ({ app, api, marketplace }) => {
    const [item] = await createReadyItems(api, [JUMPER_PHOTOS.slice(0, 1)]);
    await openTab(app, 'Items');
    await openItem(app, item.title);
    await marketplace.injectFault('delayedChange');
    await getButton(app, 'Save as draft').click();
    await getButton(app, 'Retry').click();
    await expect(getVisibleText(app, /may still be saving this draft/)).toBeVisible();

    await marketplace.clearFaults();
    await getButton(app, 'Retry').click();

    await expect(app.getByText('Saved as a draft on Loopstall')).toBeVisible();
    expect((await marketplace.getState()).drafts).toHaveLength(1);
  },
);
