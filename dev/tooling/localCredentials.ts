import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { generate as generateCertificate } from 'selfsigned';
import type { Environment } from '../environments';

export function getStagingDirectory({ name }: Environment): string {
  return resolve('.local', name);
}

export function getCredentialPaths(environment: Environment) {
  const directory = getStagingDirectory(environment);
  return {
    tlsKey: join(directory, 'tls-key.pem'),
    tlsCertificate: join(directory, 'tls-certificate.pem'),
    apnsKey: join(directory, 'apns-key.p8'),
    googleCredentials: join(directory, 'google-credentials.json'),
  };
}

/** Generates throwaway credentials with which the real push code can talk to the local servers. */
export async function writeLocalCredentials(environment: Environment): Promise<void> {
  const paths = getCredentialPaths(environment);
  const certificate = await generateCertificate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  writeFileSync(paths.tlsKey, certificate.private);
  writeFileSync(paths.tlsCertificate, certificate.cert);

  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  writeFileSync(paths.apnsKey, privateKey.export({ type: 'pkcs8', format: 'pem' }));

  // This credential type names its own token endpoint, so no request goes to Google.
  const googleCredentials = {
    type: 'external_account_authorized_user',
    token_url: `http://127.0.0.1:${environment.ports.fcm}/token`,
    refresh_token: 'local',
    client_id: 'local',
    client_secret: 'local',
  };
  writeFileSync(paths.googleCredentials, JSON.stringify(googleCredentials));
}
