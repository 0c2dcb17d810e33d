import { SITE_URL } from '../support/projects';

test('the invite page shows the code and opens the app', async () => {
  const html = await (await fetch(`${SITE_URL}/join/aB3dE5gH7j`)).text();
  expect(html).toContain('<code>aB3dE5gH7j</code>');
  expect(html).toContain('href="tagora://join/aB3dE5gH7j"');
});

test('markup in the path is not echoed', async () => {
  const response = await fetch(`${SITE_URL}/join/<b>hello</b>`);
  expect(response.status).toBe(404);
  expect(await response.text()).not.toContain('hello');
});

test('serves the iOS association file', async () => {
  const response = await fetch(`${SITE_URL}/.well-known/apple-app-site-association`);
  expect((await response.json()).applinks.details).toEqual([
    { appIDs: ['LOCALTEAM1.app.tagora'], components: [{ '/': '/join/*' }] },
  ]);
});

test('serves the Android association file as JSON', async () => {
  const response = await fetch(`${SITE_URL}/.well-known/assetlinks.json`);
  expect(response.headers.get('content-type')).toContain('application/json');
  expect(await response.json()).toMatchObject([
    { target: { package_name: 'app.tagora', sha256_cert_fingerprints: ['00:00'] } },
  ]);
});

test('the deletion form escapes the address that it shows again', async () => {
  const response = await fetch(`${SITE_URL}/delete-account`, {
    method: 'POST',
    body: new URLSearchParams({ email: '"><b>' }),
  });
  expect(await response.text()).toContain('value="&quot;&gt;&lt;b&gt;"');
});
