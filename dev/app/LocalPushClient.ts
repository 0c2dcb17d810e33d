import type { AlertHandlers, PushClient } from '@/shared/services/PushClient';
import { deviceSchema } from '@domain/alerts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createStore } from 'zustand';

const DEVICE_KEY = 'tagora-dev:device';
const POLL_INTERVAL_MS = 1000;

const storedDeviceSchema = z.object({
  platform: deviceSchema.shape.platform.default(() => (Math.random() < 0.5 ? 'ios' : 'android')),
  token: z.string().default(() => `local-device-${Math.random().toString(36).slice(2)}`),
  permission: z.enum(['undetermined', 'granted', 'denied']).default('undetermined'),
  receivedCount: z.int().default(0),
});
type StoredDevice = z.infer<typeof storedDeviceSchema>;

// Reads each payload from the same keys as expo-notifications does on that platform.
const payloadSchema = z.union([
  z
    .object({ data: z.object({ title: z.string(), message: z.string(), body: z.string() }) })
    .transform(({ data }) => ({
      title: data.title,
      body: data.message,
      data: JSON.parse(data.body) as unknown,
    })),
  z
    .object({
      aps: z.object({ alert: z.object({ title: z.string(), body: z.string() }) }),
      body: z.unknown(),
    })
    .transform(({ aps, body }) => ({ ...aps.alert, data: body })),
]);
const inboxSchema = z.array(z.object({ payload: payloadSchema }));

interface ShownAlert {
  title: string;
  body: string;
  isLoud: boolean;
  openAlert: () => void;
}

/** Stands in for a device: grants permission when asked, and polls the local push servers. */
export class LocalPushClient implements PushClient {
  readonly store = createStore<{ alert: ShownAlert | null }>(() => ({ alert: null }));
  private readonly device = AsyncStorage.getItem(DEVICE_KEY).then((json) =>
    storedDeviceSchema.parse(JSON.parse(json ?? '{}')),
  );

  constructor(private readonly inboxUrl: string) {}

  async hasPermission() {
    return (await this.device).permission === 'granted';
  }

  async requestPermission() {
    if ((await this.device).permission === 'undetermined')
      await this.updateDevice({ permission: 'granted' });
  }

  openSystemSettings() {
    return this.updateDevice({ permission: 'granted' });
  }

  async getDevice() {
    return deviceSchema.parse(await this.device);
  }

  subscribeToTokenChange() {
    return () => {};
  }

  handleAlerts(handlers: AlertHandlers) {
    // A failed poll means that the browser is offline. The next one catches up.
    const timer = setInterval(
      () => void this.pollInbox(handlers).catch(() => {}),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }

  async dismissAlerts() {
    this.store.setState({ alert: null });
  }

  private async pollInbox({ decideLevel, onTap }: AlertHandlers): Promise<void> {
    const device = await this.device;
    const response = await fetch(`${this.inboxUrl}/?recipient=${device.token}`);
    const pushes = inboxSchema.parse(await response.json());
    for (const { payload } of pushes.slice(device.receivedCount)) {
      const level = decideLevel(payload.data);
      if (level === 'none') continue;
      this.store.setState({
        alert: { ...payload, isLoud: level === 'loud', openAlert: () => onTap(payload.data) },
      });
    }
    if (pushes.length !== device.receivedCount)
      await this.updateDevice({ receivedCount: pushes.length });
  }

  private async updateDevice(update: Partial<StoredDevice>): Promise<void> {
    await AsyncStorage.setItem(
      DEVICE_KEY,
      JSON.stringify(Object.assign(await this.device, update)),
    );
  }
}
