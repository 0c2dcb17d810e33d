export { AppsScreen } from './AppsScreen';
export { GroupAppsScreen } from './GroupAppsScreen';
