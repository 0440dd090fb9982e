import type { Post } from '@quadwire/contract';

/** Props of a sheet or dialog that acts on one post. */
export interface PostModalProps {
  post: Post;
  isVisible: boolean;
  onClose: () => void;
}
