import { App } from '@/shell/App';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import type { Ports } from '../environments';
import { createDevServices } from './createDevServices';

// A phone reaches the emulators on the machine that served its bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
const services = createDevServices(host, Constants.expoConfig?.extra?.ports as Ports);

registerRootComponent(() => createElement(App, { services }));
