import { APP_SCHEME, findInviteCodeInUrl } from '@domain/invites';
import { onRequest } from 'firebase-functions/https';
import { DELETION_TIMEOUT_SECONDS } from '../auth/accountDeletion';
import { smtpUrl } from '../auth/mailer';
import { buildAndroidAssociation, buildAppleAssociation } from './appLinks';
import { handleDeletionRequest } from './deletionPage';
import { renderPage } from './layout';

const SECURITY_HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
};

/** Reads no data, so the page reveals nothing about the group or whether `code` exists. */
function renderInvitePage(code: string): string {
  return renderPage(
    "You're invited to a group",
    `<a class="action" href="${APP_SCHEME}://join/${code}">Open in Tagora</a>
     <p>No app yet? Install Tagora, sign in, choose “Join by link” and paste this code:</p>
     <code>${code}</code>`,
  );
}

export const serveSite = onRequest(
  { secrets: [smtpUrl], timeoutSeconds: DELETION_TIMEOUT_SECONDS },
  async (request, response) => {
    response.set(SECURITY_HEADERS);
    const inviteCode = findInviteCodeInUrl(request.path);
    if (inviteCode !== null) {
      response.send(renderInvitePage(inviteCode));
    } else if (request.path === '/.well-known/apple-app-site-association') {
      response.json(buildAppleAssociation());
    } else if (request.path === '/.well-known/assetlinks.json') {
      response.json(buildAndroidAssociation());
    } else if (request.path === '/delete-account') {
      response.send(await handleDeletionRequest(request));
    } else {
      response
        .status(404)
        .send(renderPage('Page not found', '<p>Check that the link is complete.</p>'));
    }
  },
);
