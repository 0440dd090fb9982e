import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createMember } from '../support/factories';
import { listPendingJobs, skipRetryDelays, skipStartDelays } from '../support/jobs';
import { insertAttendedEvent, listActivity, listPushes } from '../support/notifications';
import { waitUntil } from '../support/polling';
import { createSubscriber } from '../support/push';
import { createDeployment } from './deployment';

let deployment;
let processes = [];

async function killAndRestartProcesses(changeState = async () => {}) {
  await Promise.all(processes.map(({ stop }) => stop('SIGKILL')));
  await changeState();
  processes = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
}

beforeAll(async () => {
  deployment = await createDeployment();
  processes = [await deployment.startProcess()];
});
afterAll(() => deployment.close());

test('two processes send a reminder once, through a SIGKILL before and during the push', async () => {
  const { database, gateway, gatewayProxy } = deployment;
  const attendee = await createSubscriber(deployment, 'android', { notifyEvents: false });
  const author = await createMember(deployment);

  await killAndRestartProcesses(async () => {
    await insertAttendedEvent(deployment, author, [attendee], 61.9);
    await skipStartDelays(deployment, 'schedule-reminders');
  });
  await waitUntil(async () => {
    const rows = await database.selectFrom('notifications').selectAll().execute();
    expect(rows).toMatchObject([{ kind: 'event_reminder', dispatchedAt: null }]);
  });

  gatewayProxy.setMode('stall');
  await killAndRestartProcesses(() => skipStartDelays(deployment, 'dispatch-notification'));
  await waitUntil(async () => {
    const expectedJob = { name: 'send-push-android', state: 'active' };
    expect(await listPendingJobs(deployment)).toMatchObject([expectedJob]);
  });

  await killAndRestartProcesses(async () => {
    gatewayProxy.setMode('forward');
    await sql`update pgboss.job set started_on = started_on - expire_in`.execute(database);
  });
  await waitUntil(async () => {
    await skipRetryDelays(deployment);
    expect(await listPendingJobs(deployment)).toEqual([]);
  });

  expect(listPushes(gateway, attendee)).toMatchObject([{ data: { kind: 'event_reminder' } }]);
  expect(await listActivity({ database, ...processes[0] }, attendee)).toMatchObject([
    { kind: 'event_reminder' },
  ]);
}, 120_000);
