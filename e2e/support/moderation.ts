import { expect, type Page } from '@playwright/test';

import { openProfile } from './actions';
import type { Backend } from './backend';

type ListLabel = 'Reported' | 'Hidden' | 'Deleted' | 'Log';

export const getQueueRows = (page: Page) => page.getByTestId('moderation-row');

export const selectQueueList = (page: Page, name: ListLabel) =>
  page.getByRole('radio', { name }).click();

export const openModerationQueue = (page: Page) => openProfile(page, 'Moderation queue');

/** Files each of `reports` as a new member. */
export async function fileReports(backend: Backend, postId: string, reports: object[]) {
  for (const report of reports) {
    const reporter = await backend.createMember();
    const { status } = await backend.sendRequest(
      reporter,
      'POST',
      `/posts/${postId}/report`,
      report,
    );
    expect(status).toBe(204);
  }
}

export const createSpamReports = (reportCount: number) =>
  Array(reportCount).fill({ reason: 'spam' });
