import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { parseSettings } from '@/shared/services/settings';
import { App } from '@/shell/App';
import { createServices } from '@/shell/createServices';

const services = createServices(parseSettings(Constants.expoConfig?.extra));

registerRootComponent(() => createElement(App, { services }));
