export { replaceInterests } from './api/profileDocument';
export { EditProfileScreen } from './EditProfileScreen';
export {
  getProfile,
  observeInterests,
  ProfileContext,
  startProfileSync,
  toggleInterest,
  useOptionalProfile,
  useProfile,
} from './model/profileStore';
export { ProfileSetupScreen } from './ProfileSetupScreen';
