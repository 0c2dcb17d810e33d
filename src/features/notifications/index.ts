export { startDeviceRegistration, startDeviceRelease } from './model/deviceRegistration';
export { useAlertRouting } from './model/useAlertRouting';
export { NotificationSettingsScreen } from './NotificationSettingsScreen';
export { QuietModeOffer } from './ui/QuietModeOffer';
