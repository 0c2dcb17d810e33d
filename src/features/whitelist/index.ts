export { WhitelistImportScreen } from './WhitelistImportScreen';
export { WhitelistScreen } from './WhitelistScreen';
