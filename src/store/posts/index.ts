export {
  addPublishedPost,
  patchPost,
  refreshPost,
  removeAuthorPosts,
  removePost,
  trackPostAvailability,
  updateAuthor,
  upsertPosts,
  usePost,
} from './postActions';
