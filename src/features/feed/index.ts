export { FeedView } from './ui/FeedView';
export { PageEdge } from './ui/markers';
export { MessageExcerpt } from './ui/MessageExcerpt';
