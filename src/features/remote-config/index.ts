export { startConfigSync, useFlags, useMicroApps } from './model/configStores';
