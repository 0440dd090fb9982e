import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCampusNotice } from '../../hooks/notice/useCampusNotice';
import { useCurrentUser } from '../../store/sessionStore';
import { Banner } from '../common';

/** Warns the author of the campus notice if saving an edit would take it down. */
export function NoticeEditWarning({ postId }: { postId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { isVerified, isModerator } = useCurrentUser();
  const notice = useCampusNotice();
  if (notice?.postId !== postId || isVerified || isModerator) return null;
  return <Banner isRounded icon={MegaphoneIcon} message={t('notice.editWarning')} />;
}
