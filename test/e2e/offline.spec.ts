import { callAs } from '../support/server';
import { expect, seedChat, test } from './support/fixtures';

test('Acceptance 9: an offline send shows as queued, then arrives once', async ({ openApp }) => {
  const { creator, member, group } = await seedChat({ read: ['Earlier'] });
  const [sender, receiver] = [await openApp(member, group), await openApp(creator, group)];
  await sender.setOffline(true);
  await sender.sendMessage('From the train');
  await expect(sender.getMessage('From the train')).toContainText('Queued');
  await sender.setOffline(false);
  await expect(sender.getMessage('From the train')).not.toContainText('Queued');
  await sender.expectMessages(['Earlier', 'From the train']);
  await receiver.expectMessages(['Earlier', 'From the train']);
});

test('a cold start without a network shows the groups and the cached All and Relevant feeds', async ({
  openApp,
}) => {
  const { member, group } = await seedChat({ read: ['One #design', 'Two'] });
  const app = await openApp(member, group);
  await app.expectMessages(['One #design', 'Two']);
  await app.tapButton('Back');
  await app.page.reload();
  await app.openGroup(group);
  await app.expectMessages(['One #design', 'Two']);
  await app.tapTab('Relevant');
  await app.expectMessages(['One #design']);
});

test('queued messages survive a restart and go out in order', async ({ openApp }) => {
  const { creator, member, group } = await seedChat();
  const [sender, receiver] = [await openApp(member, group), await openApp(creator, group)];
  await sender.setOffline(true);
  for (const text of ['One', 'Two', 'Three']) await sender.sendMessage(text);
  await sender.page.reload();
  await sender.setOffline(false);
  await receiver.expectMessages(['One', 'Two', 'Three']);
});

test('after three failures a message shows as failed, and Retry sends it', async ({ openApp }) => {
  const { creator, member, group } = await seedChat();
  const [sender, receiver] = [await openApp(member, group), await openApp(creator, group)];
  await sender.page.route(/documents:commit/, (route) => route.abort());
  await sender.sendMessage('Persistent');
  await expect(sender.getMessage('Persistent')).toContainText('Failed');
  await sender.page.unrouteAll();
  await sender.tapButton('Retry');
  await receiver.expectMessages(['Persistent']);
});

test('a message that the rules refuse shows the reason and can be discarded', async ({
  openApp,
}) => {
  const { creator, member, group } = await seedChat();
  const app = await openApp(member, group);
  await app.fillField('Message', 'Too late');
  await app.setOffline(true);
  await app.tapButton('Send');
  await callAs(creator, 'archiveChannel', {
    groupId: group.id,
    channelId: group.channelIds.general,
    archived: true,
  });
  await app.setOffline(false);
  await expect(app.getMessage('Too late')).toContainText('This channel is archived.');
  await app.tapButton('Discard');
  await app.expectMessages([]);
});
