import type { DeletedReportedPost } from '@quadwire/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../utils/dateFormat';
import { AppText, Chip, ChipRow } from '../common';
import { QueueByline } from './QueueByline';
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
      heading={
        <>
          <ChipRow>
            <Chip label={t('moderation.reportCount', { count: item.reportCount })} tone="error" />
          </ChipRow>
          <AppText variant="rowTitle">
            {t('moderation.deletedTime', { time: formatDateTime(item.deletedAt) })}
          </AppText>
        </>
      }
    >
      {item.isAuthorDeleted ? (
        <QueueByline
          author={{ ...item.author, displayName: t('moderation.log.formerMember') }}
          onPress={() => onOpenMember(item.author.id)}
        />
      ) : (
        <QueueByline author={item.author} />
      )}
      <ReportDetails postId={item.postId} summary={item} />
    </QueueRow>
  );
}
