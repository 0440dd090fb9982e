import { defineListSource } from '../listSource';
import { compareNewestFirst } from '../postOrders';

export const createAuthorSource = defineListSource('author', (authorId: string) => ({
  path: `/members/${authorId}/posts`,
  includesPost: (post) => post.author.id === authorId,
  order: compareNewestFirst,
}));
