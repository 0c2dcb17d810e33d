import { attempt } from 'es-toolkit';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { expoPushClient } from '@/shared/services/expoPushClient';
import { parseSettings } from '@/shared/services/settings';
import { App } from '@/shell/App';
import { startCrashReporting } from '@/shell/crashReporting';
import { createServices } from '@/shell/createServices';
import { SettingsErrorScreen } from '@/shell/errorScreens';

const [error, settings] = attempt(() => parseSettings(Constants.expoConfig?.extra));

if (settings) {
  startCrashReporting(settings.SENTRY_DSN);
  const services = { ...createServices(settings), push: expoPushClient };
  registerRootComponent(() => createElement(App, { services }));
} else {
  registerRootComponent(() => createElement(SettingsErrorScreen, { error }));
}
