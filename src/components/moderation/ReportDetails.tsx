import { REPORT_REASONS, type ReportedVersion, type ReportSummary } from '@quadwire/contract';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { formatDateTime } from '../../utils/dateFormat';
import { AppText, Button, Chip, ChipRow } from '../common';
import { Quotation } from './Quotation';

const collapsedNoteCount = 3;
const collapsedBodyLineCount = 4;

/** True if `body` may exceed `collapsedBodyLineCount` lines. A shorter one is never truncated. */
function isLongBody({ body }: ReportedVersion): boolean {
  return body.length > 200 || body.split('\n').length > collapsedBodyLineCount;
}

interface ReportDetailsProps {
  postId: string;
  summary: ReportSummary;
}

/** The reasons, notes and reported texts of one post. Long content starts collapsed. */
export function ReportDetails({ postId, summary }: ReportDetailsProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [postId]);
  const { reportCount, reasonCounts, reportNotes, reportedVersions } = summary;
  if (reportCount === 0) return null;

  const reasons = REPORT_REASONS.filter((reason) => reasonCounts[reason] > 0).sort(
    (first, second) => reasonCounts[second] - reasonCounts[first],
  );
  const isExpandable =
    reportNotes.length > collapsedNoteCount ||
    reportedVersions.length > 1 ||
    reportedVersions.some(isLongBody);
  return (
    <>
      <ChipRow>
        {reasons.map((reason) => (
          <Chip
            key={reason}
            label={t(`moderation.reasonCounts.${reason}`, { count: reasonCounts[reason] })}
          />
        ))}
      </ChipRow>
      {reportNotes.slice(0, isExpanded ? undefined : collapsedNoteCount).map((note, index) => (
        <Quotation key={index} text={note} />
      ))}
      {reportedVersions.slice(0, isExpanded ? undefined : 1).map((version, index) => (
        <View key={index} style={styles.version}>
          <AppText variant="caption" color="textTertiary">
            {t('moderation.reportedVersion', { time: formatDateTime(version.reportedAt) })}
          </AppText>
          <AppText selectable variant="excerpt" weight="semibold">
            {version.title}
          </AppText>
          {version.eventLocation !== null && (
            <AppText selectable variant="excerpt">
              {version.eventLocation}
            </AppText>
          )}
          <AppText
            variant="excerpt"
            color="textSecondary"
            numberOfLines={!isExpanded && isLongBody(version) ? collapsedBodyLineCount : undefined}
          >
            {version.body}
          </AppText>
        </View>
      ))}
      {isExpandable && (
        <Button
          label={t(isExpanded ? 'moderation.showLess' : 'moderation.showAll')}
          variant="text"
          size="small"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  version: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.controlBackground,
  },
  toggle: { alignSelf: 'flex-start', marginLeft: -spacing.lg, marginVertical: -spacing.sm },
}));
