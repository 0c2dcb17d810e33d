import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { expoPushClient } from '@/shared/services/expoPushClient';
import { parseSettings } from '@/shared/services/settings';
import { App } from '@/shell/App';
import { createServices } from '@/shell/createServices';

const services = {
  ...createServices(parseSettings(Constants.expoConfig?.extra)),
  push: expoPushClient,
};

registerRootComponent(() => createElement(App, { services }));
