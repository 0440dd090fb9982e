import { expect, test } from 'vitest';

import { setUpCommunity } from '../feed/list-helpers';
import { createMember, insertPost } from '../support/factories';

const community = setUpCommunity();

// Release 1.0.0 accepted both.
const STORED_TEXTS = ['\u0301'.repeat(5), '\u202e\u202e\u202e\u202eA'];

test.each(STORED_TEXTS)(
  'the stored title %j does not prevent an edit of the body',
  async (title) => {
    const { id } = await insertPost(community, community.author, { title });
    const patch = { body: `First line${'\n'.repeat(300)}Last line` };

    const { body } = await community.sendRequest(community.author, 'PATCH', `/posts/${id}`, patch);

    expect(body).toMatchObject({ title, ...patch });
  },
);

test.each(STORED_TEXTS)(
  'the stored name %j does not prevent saving a faculty',
  async (displayName) => {
    const member = await createMember(community, { displayName });

    const { body } = await community.sendRequest(member, 'PUT', '/me', { faculty: 'Law' });

    expect(body).toMatchObject({ displayName, faculty: 'Law' });
  },
);
