import { APP_SCHEME, findInviteCodeInUrl } from '@domain/invites';
import { onRequest } from 'firebase-functions/https';
import { buildAndroidAssociation, buildAppleAssociation } from './appLinks';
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

export const serveSite = onRequest((request, response) => {
  response.set(SECURITY_HEADERS);
  const inviteCode = findInviteCodeInUrl(request.path);
  if (inviteCode !== null) {
    response.send(renderInvitePage(inviteCode));
  } else if (request.path === '/.well-known/apple-app-site-association') {
    response.json(buildAppleAssociation());
  } else if (request.path === '/.well-known/assetlinks.json') {
    response.json(buildAndroidAssociation());
  } else {
    response
      .status(404)
      .send(renderPage('Page not found', '<p>Check that the link is complete.</p>'));
  }
});
