export { EntryScreen } from './detail/EntryScreen';
export { CommunityScreen } from './list/CommunityScreen';
export { HiddenAuthorsScreen } from './list/HiddenAuthorsScreen';
export { ModerationQueueScreen } from './moderation/ModerationQueueScreen';
export { MySubmissionsScreen } from './submissions/MySubmissionsScreen';
export { SubmitScreen } from './submit/SubmitScreen';
