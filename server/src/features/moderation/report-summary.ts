import type { ReportedVersion, ReportSummary } from '@quadwire/contract';
import type { Selectable } from 'kysely';

import type { Tables } from '../../infrastructure/database/connection';

export type ReportRow = Selectable<Tables['reports']>;
type PostText = Omit<ReportedVersion, 'reportedAt'>;

function isSameText(first: PostText, second: PostText | null): boolean {
  return (
    first.title === second?.title &&
    first.body === second.body &&
    first.eventLocation === second.eventLocation
  );
}

/** `reports` are one post's, oldest first. `currentText` is null if the post is deleted. */
export function summarizeReports(
  reports: ReportRow[],
  currentText: PostText | null,
): ReportSummary {
  const summary: ReportSummary = {
    reportCount: reports.length,
    reasonCounts: { spam: 0, offensive: 0, false_info: 0, other: 0 },
    reportNotes: reports.flatMap(({ note }) => note ?? []),
    reportedVersions: [],
  };
  for (const report of reports) {
    summary.reasonCounts[report.reason] += 1;
    const version: ReportedVersion = {
      title: report.reportedTitle,
      body: report.reportedBody,
      eventLocation: report.reportedEventLocation,
      reportedAt: report.createdAt.toISOString(),
    };
    if (![currentText, ...summary.reportedVersions].some((text) => isSameText(version, text))) {
      summary.reportedVersions.push(version);
    }
  }
  return summary;
}
