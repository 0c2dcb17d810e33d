export { FeedView } from './ui/FeedView';
export { PageEdge } from './ui/markers';
export { MessageText } from './ui/MessageText';
