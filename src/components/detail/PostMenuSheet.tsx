import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostAction } from '../../utils/postActions';
import { BottomSheet, RowGroup, SettingsRow } from '../common';
import { postActionIcons } from './postActionIcons';

interface PostMenuSheetProps {
  isVisible: boolean;
  authorName: string;
  actions: PostAction[];
  onAction: (action: PostAction) => void;
  onClose: () => void;
}

export function PostMenuSheet({
  authorName,
  actions,
  onAction,
  ...sheetProps
}: PostMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheetProps} title={t('post.menu')} isTitleHidden>
      <RowGroup>
        {actions.map((action) => (
          <SettingsRow
            key={action}
            icon={postActionIcons[action]}
            label={t(`post.actions.${action}.long`, { name: authorName })}
            trailing={null}
            isDestructive={action === 'delete' || action === 'block'}
            isDisabled={action === 'reported'}
            onPress={() => onAction(action)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
