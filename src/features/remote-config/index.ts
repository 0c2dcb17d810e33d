export { startConfigSync, useFlags } from './model/configStores';
