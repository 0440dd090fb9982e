import { MAX_NOTICE_HOURS } from '@quadwire/contract';
import { useMutation } from '@tanstack/react-query';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchNoticeAudience } from '../../api/services/notice.service';
import { useFrozenValue } from '../../hooks/common/useFrozenValue';
import { showErrorToast } from '../../hooks/common/useWrite';
import { useCampusNotice } from '../../hooks/notice/useCampusNotice';
import { useNoticeWrite } from '../../hooks/notice/useNoticeWrite';
import type { PostModalProps } from '../../types/postModal';
import { formatDateTime } from '../../utils/dateFormat';
import {
  Banner,
  BottomSheet,
  Button,
  ConfirmDialog,
  RowGroup,
  SegmentedField,
  SwitchRow,
} from '../common';

const durationChoicesHours = [2, 6, 24, MAX_NOTICE_HOURS];

/** Lets a moderator make a post the campus notice, renew it or take it down. */
export function NoticeSheet({ post, isVisible, onClose }: PostModalProps): ReactElement {
  const { t } = useTranslation();
  const seenPost = useFrozenValue(post, isVisible);
  const { title } = seenPost;
  const notice = useCampusNotice();
  const isCurrent = notice?.postId === post.id;
  const [durationHours, setDurationHours] = useState(24);
  const [shouldNotify, setShouldNotify] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const write = useNoticeWrite(seenPost, closeSheet);
  const audience = useMutation({
    mutationFn: fetchNoticeAudience,
    onSuccess: () => setIsConfirming(isVisible),
    onError: showErrorToast,
  });
  const recipientCount = audience.data?.recipientCount ?? 0;
  const publishNotice = (): Promise<void> => write.startWrite({ durationHours, shouldNotify });

  function closeSheet(): void {
    setIsConfirming(false);
    setShouldNotify(false);
    onClose();
  }

  return (
    <>
      <BottomSheet
        isVisible={isVisible && !isConfirming}
        title={t('notice.title')}
        description={
          isCurrent
            ? t('notice.current', { title, until: formatDateTime(notice.expiresAt) })
            : t('notice.description', { title })
        }
        onClose={closeSheet}
      >
        {notice && !isCurrent && (
          <Banner
            icon={MegaphoneIcon}
            message={t('notice.replaces', { title: notice.title })}
            isRounded
          />
        )}
        <SegmentedField
          label={t('notice.period')}
          options={durationChoicesHours.map((count) => ({
            value: count,
            label: t('notice.hourCount', { count }),
          }))}
          value={durationHours}
          onChange={setDurationHours}
        />
        <RowGroup>
          <SwitchRow
            label={t('notice.notify')}
            description={t('notice.notifyDescription')}
            value={shouldNotify}
            onChange={setShouldNotify}
          />
        </RowGroup>
        <Button
          label={t(isCurrent ? 'notice.update' : 'notice.publish')}
          isLoading={audience.isPending || (write.isPending && write.input !== null)}
          onPress={() => (shouldNotify ? audience.mutate(post.id) : publishNotice())}
        />
        {isCurrent && (
          <Button
            label={t('notice.remove')}
            variant="secondary"
            isLoading={write.isPending && write.input === null}
            onPress={() => write.startWrite(null)}
          />
        )}
      </BottomSheet>
      <ConfirmDialog
        isVisible={isVisible && isConfirming}
        title={t('notice.confirmation.title', { count: recipientCount })}
        message={t('notice.confirmation.message', { title, count: recipientCount })}
        confirmLabel={t('notice.confirmation.confirm', { count: recipientCount })}
        isLoading={write.isPending}
        onConfirm={publishNotice}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
