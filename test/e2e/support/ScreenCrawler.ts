import { expect } from '@playwright/test';

/** Visits every screen and sheet as a group's creator, and calls `inspectScreen(name)` on each. */
export class ScreenCrawler {
  constructor(
    private readonly app,
    private readonly inspectScreen,
  ) {}

  async visitSignIn(email) {
    const { app } = this;
    await this.inspectScreen('welcome');
    await this.visitScreen('Continue with email', async () => {
      await app.fillField('Email', email);
      await this.visitScreen('Send code');
    });
    await this.visitScreen('Sign in with a password');
    await app.signInWithCode(email);
    await expect(app.getByText('Set up your profile')).toBeVisible();
    await this.inspectScreen('profile-setup');
    await app.tapButton('Sign out');
  }

  async visitTabs() {
    const { app } = this;
    await this.inspectScreen('groups');
    await app.tapButton('Create or join a group');
    await this.inspectScreen('add-group');
    await this.visitScreen('Create group');
    await app.tapButton('Create or join a group');
    await this.visitScreen('Join by link');
    for (const tab of ['Relevant', 'Apps', 'Profile']) {
      await app.tapTab(tab);
      await this.inspectScreen(tab);
    }
    for (const title of ['Edit profile', 'Password', 'Blocked members', 'Delete account'])
      await this.visitScreen(title);
    await this.visitScreen('Sign out', undefined, 'Cancel');
    await app.tapTab('Groups');
  }

  async visitChat() {
    const { app } = this;
    for (const tab of ['All', 'City', 'Relevant']) {
      await app.tapTab(tab);
      await this.inspectScreen(`chat-${tab}`);
    }
    await this.visitScreen('Edit interests', undefined, 'Close');
    await this.visitScreen('Browse tags');
    await this.visitScreen('1 pinned message', async () => {
      await this.visitScreen('general · Show in context');
      await app.getByRole('link', '#announcements').click();
      await this.inspectScreen('tag-sheet');
      await this.visitScreen('See all messages');
      await app.tapButton(/Message actions$/);
      await this.inspectScreen('message-menu');
      await this.visitScreen('Edit tags', undefined, 'Close');
      await app.tapButton(/Message actions$/);
      await this.visitScreen('Reply in thread');
    });
  }

  async visitGroupAreas() {
    const { app } = this;
    await this.visitScreen('Group settings', async () => {
      for (const title of ['Notifications', 'Members', 'Reports', 'Edit group', 'Analytics'])
        await this.visitScreen(title);
      await this.visitScreen('Invite links', () =>
        this.visitScreen('New invite link', undefined, 'Close'),
      );
      await this.visitScreen('Channels', () => this.visitScreen('general', undefined, 'Close'));
      await this.visitScreen('Whitelist', () => this.visitScreen('Add addresses'));
    });
    await this.visitScreen('Group apps', async () => {
      await this.visitScreen('Events');
      await this.visitScreen('Gigs', async () => {
        await this.visitScreen('Post a gig');
        await this.visitScreen('Illustrations');
      });
    });
    await app.setOffline(true);
    await this.inspectScreen('offline');
    await app.setOffline(false);
  }

  async visitJoining(code) {
    await this.inspectScreen('no-groups');
    await this.app.page.goto('/join/Unknown123');
    await expect(this.app.getByText('no longer valid')).toBeVisible();
    await this.inspectScreen('invalid-invite');
    await this.app.page.route('**/previewInvite', (route) => route.abort());
    await this.app.page.goto(`/join/${code}`);
    await expect(this.app.getByText("Couldn't load this")).toBeVisible();
    await this.inspectScreen('failed');
    await this.app.page.unrouteAll();
    await this.app.tapButton('Try again');
    await expect(this.app.getByRole('button', 'Join')).toBeVisible();
    await this.inspectScreen('invite');
    await this.app.tapButton('Join');
    await expect(this.app.getByText("You're in.")).toBeVisible();
    await this.inspectScreen('group-welcome');
  }

  private async visitScreen(buttonName, visitChildren, exitButton = 'Back') {
    await this.app.tapButton(new RegExp(`^${buttonName}`));
    await this.inspectScreen(buttonName);
    await visitChildren?.();
    await (exitButton === 'Back' ? this.app.tapButton('Back') : this.app.tapAndClose(exitButton));
  }
}
