import type { AlertLevel, Device } from '@domain/alerts';
import type { Unsubscribe } from './observer';

export interface AlertHandlers {
  /** Decides how an alert that arrives in the foreground is presented. */
  decideLevel: (data: unknown) => AlertLevel;
  /** Also called for the tap that launched the app. */
  onTap: (data: unknown) => void;
}

/** The device's notification system. */
export interface PushClient {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  getDevice(): Promise<Device>;
  subscribeToTokenChange(listener: (device: Device) => void): Unsubscribe;
  handleAlerts(handlers: AlertHandlers): Unsubscribe;
  dismissAlerts(): Promise<void>;
}
