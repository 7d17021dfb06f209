import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import type { Phone } from './support/phone';
import { signUp } from './support/signIn';
import { describeInBrowser, givenPhone } from './support/suite';

const postSaying = ({ page }: Phone, caption: string) =>
  page.getByRole('article').filter({ hasText: caption, visible: true });

async function givenDriverInFeed(name: string) {
  const phone = await givenPhone({ staysOnWelcome: true });
  await phone.open('community');
  await signUp(phone, name);
  await phone.see('New post');
  return phone;
}

async function publishPhoto({ page, tap }: Phone, caption: string) {
  await tap('New post');
  await page.getByLabel('Caption').fill(caption);
  const buffer = await sharp({ create: { width: 2400, height: 1600, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('Library')]);
  await chooser.setFiles({ name: 'pass.png', mimeType: 'image/png', buffer });
  await tap('Publish');
}

describeInBrowser('the feed', () => {
  test('acceptance 7: an offline post shows as queued, survives a restart, and is published once', async () => {
    const phone = await givenDriverInFeed('Ana');
    const { page, context, see, tap } = phone;
    const caption = `No signal ${randomUUID()}`;
    await context.setOffline(true);
    await publishPhoto(phone, caption);
    await see('Queued');
    await see(caption);

    await context.route('**/media?*', (route) => route.abort());
    await context.setOffline(false);
    await page.reload();
    await see(caption);
    expect(await postSaying(phone, caption).count()).toBe(0);

    await context.setOffline(true);
    await context.unrouteAll();
    await see('Queued');
    await context.setOffline(false);
    const post = postSaying(phone, caption);
    await post.locator('img[src^="blob:"]').first().waitFor();
    await page.getByText('Queued').waitFor({ state: 'detached' });
    expect(await post.count()).toBe(1);

    await post.getByRole('button', { name: 'Comments (0)' }).click();
    await context.setOffline(true);
    await page.getByLabel('Your comment').fill('Written in a tunnel');
    await tap('Comment');
    await see('Queued');
    await context.setOffline(false);
    await page.getByRole('button', { name: 'Delete comment' }).waitFor();

    await tap('Delete post');
    await tap('Delete');
    await see('New post');
    await post.waitFor({ state: 'detached' });
  });

  test('acceptance 11: deleting the account signs out, and takes its posts from the feed', async () => {
    const caption = `Farewell ${randomUUID()}`;
    const author = await givenDriverInFeed('Bea');
    await publishPhoto(author, caption);
    await postSaying(author, caption).waitFor();

    const reader = await givenDriverInFeed('Carl');
    await postSaying(reader, caption).getByRole('checkbox', { name: 'Like (0)' }).click();
    await postSaying(reader, caption).getByRole('button', { name: 'Report or block Bea' }).click();
    await reader.tap(/^Block Bea/);
    await postSaying(reader, caption).waitFor({ state: 'detached' });
    await reader.open('blocked');
    await reader.tap('Unblock');
    await reader.see('You have blocked nobody');
    await reader.open('community');
    await postSaying(reader, caption).getByRole('checkbox', { name: 'Like (1)', checked: true }).waitFor();

    await author.open('settings');
    const [download] = await Promise.all([author.page.waitForEvent('download'), author.tap(/^Export my data/)]);
    const files = unzipSync(await readFile(await download.path()));
    expect(Buffer.from(files['posts.json']).toString()).toContain(caption);
    await author.tap('Delete account');
    await author.tap('Delete for good');
    await author.see('Send code');

    const [feed] = await Promise.all([reader.page.waitForResponse(/\/feed\?/), reader.page.reload()]);
    expect(await feed.text()).not.toContain(caption);
    await reader.see('New post');
    expect(await postSaying(reader, caption).count()).toBe(0);
  });
});
