import { deviceSchema, type Device } from '@domain/alerts';
import { isEqual } from 'es-toolkit';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineCallable, definePublicCallable } from '../shared/callable';
import { collections, database, getAllDocuments, parseOptionalDocument } from '../shared/database';

const MAX_DEVICES_PER_USER = 10;

/** `devices/{userId}` holds all of a user's devices, so that fan-out reads one document each. */
const userDevicesSchema = z.object({ devices: z.array(deviceSchema) });

function parseDevices(snapshot: DocumentSnapshot): Device[] {
  return parseOptionalDocument(userDevicesSchema, snapshot)?.devices ?? [];
}

export async function fetchDevicesByUserId(userIds: string[]): Promise<Map<string, Device[]>> {
  const snapshots = await getAllDocuments(userIds.map((userId) => collections.devices.doc(userId)));
  return new Map(snapshots.map((snapshot) => [snapshot.id, parseDevices(snapshot)]));
}

export async function removeDevice(userId: string, device: Device): Promise<void> {
  const snapshot = await collections.devices.doc(userId).get();
  if (parseDevices(snapshot).some((entry) => isEqual(entry, device))) {
    await snapshot.ref.update({ devices: FieldValue.arrayRemove(device) });
  }
}

/** Takes the token away from whoever signed in on that device before. */
export const registerDevice = defineCallable('registerDevice', async (device, caller) => {
  await database.runTransaction(async (transaction) => {
    const own = await transaction.get(collections.devices.doc(caller.userId));
    const ownDevices = parseDevices(own);
    if (ownDevices.some((entry) => isEqual(entry, device))) return;
    const previousOwners = await transaction.get(
      collections.devices.where('devices', 'array-contains', device),
    );
    for (const { ref } of previousOwners.docs)
      transaction.update(ref, { devices: FieldValue.arrayRemove(device) });
    transaction.set(own.ref, { devices: [...ownDevices, device].slice(-MAX_DEVICES_PER_USER) });
  });
  return {};
});

/** Public, because a device that signed out offline calls it later. The token is the proof. */
export const unregisterDevice = definePublicCallable(
  'unregisterDevice',
  async ({ userId, ...device }) => {
    await removeDevice(userId, device);
    return {};
  },
);
