import './postPersistence';

export {
  addPublishedPost,
  invalidatePostLists,
  patchPost,
  refreshPost,
  removeAuthorPosts,
  removePost,
  updateAuthor,
  upsertPosts,
  usePost,
} from './postActions';
