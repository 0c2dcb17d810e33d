import { defineString } from 'firebase-functions/params';

export const appId = defineString('APP_ID', {
  description: 'iOS bundle id and Android package name',
});
export const appleTeamId = defineString('APPLE_TEAM_ID');
