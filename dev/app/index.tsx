import { App } from '@/shell/App';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { Ports } from '../environments';
import { createDevServices } from './createDevServices';
import { LocalAlertBanner } from './LocalAlertBanner';

// A phone reaches the emulators on the machine that served its bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
const services = createDevServices(host, Constants.expoConfig?.extra?.ports as Ports);

registerRootComponent(() => (
  <>
    <App services={services} />
    <LocalAlertBanner push={services.push} />
  </>
));
