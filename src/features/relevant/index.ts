export { RelevantScreen } from './RelevantScreen';
export { GroupRelevantTab } from './ui/GroupRelevantTab';
