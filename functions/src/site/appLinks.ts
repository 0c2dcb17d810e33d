import { defineString } from 'firebase-functions/params';
import { appId, appleTeamId } from '../shared/appIdentity';

const androidFingerprint = defineString('ANDROID_CERT_SHA256');

export function buildAppleAssociation() {
  const appIDs = [`${appleTeamId.value()}.${appId.value()}`];
  return { applinks: { details: [{ appIDs, components: [{ '/': '/join/*' }] }] } };
}

export function buildAndroidAssociation() {
  const target = {
    namespace: 'android_app',
    package_name: appId.value(),
    sha256_cert_fingerprints: [androidFingerprint.value()],
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}
