export { GigScreen } from './GigScreen';
export { GigsScreen } from './GigsScreen';
export { PostGigScreen } from './PostGigScreen';
