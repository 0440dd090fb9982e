import type { DeletedReportedPost } from '@quadwire/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../utils/dateFormat';
import { AppText, CaptionLine, Chip, ChipRow } from '../common';
import { QueueRow } from './QueueRow';
import { ReportDetails } from './ReportDetails';

interface DeletedPostRowProps {
  item: DeletedReportedPost;
  onOpenMember: (memberId: string) => void;
}

export function DeletedPostRow({ item, onOpenMember }: DeletedPostRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QueueRow
      member={item.author}
      onOpenMember={onOpenMember}
      heading={
        <>
          <ChipRow>
            <Chip label={t('moderation.reportCount', { count: item.reportCount })} tone="error" />
          </ChipRow>
          <AppText variant="rowTitle">
            {t('moderation.deletedPost', { name: item.author.displayName })}
          </AppText>
          <CaptionLine
            parts={[t('moderation.deletedTime', { time: formatDateTime(item.deletedAt) })]}
          />
        </>
      }
    >
      <ReportDetails postId={item.postId} summary={item} />
    </QueueRow>
  );
}
