import { fetchAllIds, fetchPage, setUpCommunity } from '../feed/list-helpers';
import { insertPost } from '../support/factories';

const FILLER = '00000000000000000000';

export function setUpSearch() {
  const community = setUpCommunity();
  return {
    community,
    searchIds: (q, query = {}) =>
      fetchAllIds(community, community.reader, '/search', { q, ...query }),
    fetchResults: (q, query = {}) =>
      fetchPage(community, community.reader, '/search', { q, ...query }),
    insertText: ({ title = '', body = '', author = community.author, ...columns }) =>
      insertPost(community, author, {
        title: `${title} ${FILLER}`,
        body: `${body} ${FILLER}`,
        ...columns,
      }),
  };
}
