export { restoreDrafts } from './model/draftStore';
export { Composer } from './ui/Composer';
