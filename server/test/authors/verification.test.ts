import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createMember, insertPost } from '../support/factories';
import { listActivity } from '../support/notifications';
import { startTestServer } from '../support/test-server';

let testServer;
let moderator;
beforeAll(async () => {
  testServer = await startTestServer();
  moderator = await createMember(testServer, { displayName: 'Morgan', isModerator: true });
});
afterAll(() => testServer.close());

const sendMemberRequest = (method, { id }, suffix = '', body = undefined) =>
  testServer.sendRequest(moderator, method, `/moderation/members/${id}${suffix}`, body);
const updateProfile = (member, body) => testServer.sendRequest(member, 'PUT', '/me', body);
const createVerifiedMember = (displayName) =>
  createMember(testServer, { displayName, verifiedAt: new Date() });

test('verifying marks the posts, and is logged and notified once', async () => {
  const office = await createMember(testServer, { displayName: 'Careers Office' });
  const post = await insertPost(testServer, office);
  const getAuthor = async () =>
    (await testServer.sendRequest(moderator, 'GET', `/posts/${post.id}`)).body.author;

  for (const method of ['PUT', 'DELETE']) {
    const requests = [1, 2].map(() => sendMemberRequest(method, office, '/verification'));
    expect(await Promise.all(requests)).toMatchObject([{ status: 204 }, { status: 204 }]);
    expect((await getAuthor()).isVerified).toBe(method === 'PUT');
  }
  expect((await sendMemberRequest('GET', office)).body.actions).toMatchObject([
    { type: 'unverify', moderator: { id: moderator.id } },
    { type: 'verify', moderator: { id: moderator.id } },
  ]);
  expect(await listActivity(testServer, office)).toMatchObject([{ kind: 'account_verified' }]);
});

test('rejects the own account, a changed name and an account without a name', async () => {
  for (const [member, reason, body] of [
    [moderator, 'own_account'],
    [await createMember(testServer), 'member_changed', { expectedDisplayName: 'Boat Club' }],
    [await createMember(testServer, { displayName: null }), 'not_found'],
  ]) {
    const response = await sendMemberRequest('PUT', member, '/verification', body);
    expect(response.body.reason).toBe(reason);
    expect((await sendMemberRequest('GET', member)).body.isVerified).toBe(false);
  }
});

test('a verified name is reserved until its owner changes it, which removes the mark', async () => {
  const office = await createVerifiedMember('Academic Registry');
  const newMember = await createMember(testServer, { displayName: null });
  const member = await createMember(testServer);
  const imitation = { displayName: '\u0410cademic-registry' };
  for (const imitator of [newMember, member]) {
    expect(await updateProfile(imitator, imitation)).toMatchObject({
      status: 400,
      body: { fieldErrors: { displayName: expect.stringContaining('verified') } },
    });
  }

  const facultyChange = { displayName: 'Academic Registry', faculty: 'Senate House' };
  expect((await updateProfile(office, facultyChange)).body.isVerified).toBe(true);
  expect((await updateProfile(office, { displayName: 'ACADEMIC Registry' })).body).toMatchObject({
    isVerified: false,
  });
  const { body: record } = await sendMemberRequest('GET', office);
  expect(record.actions).toMatchObject([{ type: 'auto_unverify', moderator: null }]);
  for (const ordinaryMember of [newMember, member]) {
    expect((await updateProfile(ordinaryMember, imitation)).status).toBe(200);
  }
});

test.each(['✓', '✔️', '✅', '☑', '√', '🗸', 'ꪜ'])(
  'rejects %s in a name or faculty',
  async (mark) => {
    const update = { displayName: `Exams Office ${mark}`, faculty: `${mark} Official` };
    const { body } = await updateProfile(await createMember(testServer), update);
    expect(Object.keys(body.fieldErrors).sort()).toEqual(['displayName', 'faculty']);
  },
);

test.each(['Student Union', 'Sam ✓', '\u2800\u2800', 'Sam\u202e Lee'])(
  'the stored name %j does not prevent saving other fields',
  async (displayName) => {
    await createVerifiedMember('Student Union');
    const member = await createMember(testServer, { displayName });
    const update = { displayName, faculty: 'Law' };
    expect((await updateProfile(member, update)).body).toMatchObject(update);
  },
);

test('a reset removes the mark, tells the member, and bars that name for them alone', async () => {
  const member = await createVerifiedMember('Vice Chancellor');
  const { body: record } = await sendMemberRequest('POST', member, '/reset-name');
  expect(record.isVerified).toBe(false);
  expect(await listActivity(testServer, member)).toMatchObject([{ kind: 'name_reset' }]);

  expect((await updateProfile(member, { displayName: 'Alex' })).status).toBe(200);
  for (const displayName of ['Vice Chancellor', 'vice-chanceIIor']) {
    const { body } = await updateProfile(member, { displayName });
    expect(body.fieldErrors.displayName).toContain('reset');
  }
  const otherMember = await createMember(testServer);
  expect((await updateProfile(otherMember, { displayName: 'Vice Chancellor' })).status).toBe(200);
});

test('similar names are counted across batches, and listed with their addresses', async () => {
  const society = await createMember(testServer, { displayName: 'Film Society' });
  await sql`insert into users (email, display_name)
    select 'bulk' || index || '@example.edu',
      case when index % 100 = 0 then 'FILM S0CIETY' else 'Reader ' || index end
    from generate_series(1, 2500) index`.execute(testServer.database);

  const { body } = await sendMemberRequest('GET', society, '/similar-names');
  expect(body.totalCount).toBe(25);
  expect(body.members).toMatchObject(
    Array(20).fill({ displayName: 'FILM S0CIETY', email: expect.stringMatching(/^bulk\d+00@/) }),
  );
});
