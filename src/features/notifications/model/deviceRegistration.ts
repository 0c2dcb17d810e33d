import { focusManager, onlineManager } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { deviceSchema, type Device } from '@domain/alerts';
import { observeGroups } from '@/features/groups';
import { callFunction } from '@/shared/api/callables';
import type { Unsubscribe } from '@/shared/services/observer';
import type { PushClient } from '@/shared/services/PushClient';
import type { UserSession } from '@/shared/session/UserSession';
import { deviceStorage } from '@/shared/storage/scopes';
import { reportError } from '@/shared/utils/reportError';

const REGISTRATION_ENTRY = 'pushRegistration';
const PROMPT_ENTRY = 'hasRequestedPushPermission';

const registrationSchema = deviceSchema.extend({ userId: z.string() });

/** Runs `task` now, on reconnecting, and on returning to the app, as from the system settings. */
function runOnResume(task: () => Promise<void>): Unsubscribe {
  function runTask() {
    if (onlineManager.isOnline()) task().catch(reportError);
  }
  runTask();
  const subscriptions = [onlineManager.subscribe(runTask), focusManager.subscribe(runTask)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

async function requestPermissionOnce(push: PushClient): Promise<void> {
  if (await deviceStorage.readEntry(PROMPT_ENTRY, z.boolean())) return;
  await push.requestPermission();
  await deviceStorage.writeEntry(PROMPT_ENTRY, true);
}

/** Asks for permission once the user is in a group, and keeps this device registered to them. */
export function startDeviceRegistration(session: UserSession, push: PushClient): void {
  let registeredDevice: Device | undefined;
  let hasSeenGroup = false;

  async function registerDevice(device: Device) {
    if (isEqual(device, registeredDevice)) return;
    await deviceStorage.writeEntry(REGISTRATION_ENTRY, { ...device, userId: session.userId });
    await callFunction('registerDevice', device);
    registeredDevice = device;
  }

  async function registerIfPermitted() {
    if (await push.hasPermission()) await registerDevice(await push.getDevice());
  }

  session.addCleanup(runOnResume(registerIfPermitted));
  session.addCleanup(
    push.subscribeToTokenChange((device) => void registerDevice(device).catch(reportError)),
  );
  observeGroups(session, (groups) => {
    if (hasSeenGroup || groups.length === 0) return;
    hasSeenGroup = true;
    requestPermissionOnce(push).then(registerIfPermitted).catch(reportError);
  });
}

/** While nobody is signed in, ends the last user's pushes as soon as the server is reachable. */
export function startDeviceRelease(push: PushClient): Unsubscribe {
  push.dismissAlerts().catch(reportError);
  return runOnResume(async () => {
    const registration = await deviceStorage.readEntry(REGISTRATION_ENTRY, registrationSchema);
    if (!registration) return;
    await callFunction('unregisterDevice', registration);
    await deviceStorage.removeEntries([REGISTRATION_ENTRY]);
  });
}
