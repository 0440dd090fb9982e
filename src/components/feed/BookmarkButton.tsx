import type { Post } from '@quadwire/contract';
import { selectionAsync } from 'expo-haptics';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookmark } from '../../hooks/feed/usePostToggles';
import { IconButton } from '../common';
import { DisabledReason } from '../common/DisabledReason';

export function BookmarkButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { isBookmarked, disabledReason, toggleValue } = useBookmark(post);

  function toggleBookmark(): void {
    if (toggleValue()) void selectionAsync();
  }

  return (
    <DisabledReason reason={disabledReason}>
      <IconButton
        icon={BookmarkSimpleIcon}
        iconSize={22}
        weight={isBookmarked ? 'fill' : 'regular'}
        label={t(isBookmarked ? 'feed.removeBookmark' : 'feed.addBookmark')}
        hasBackground
        isDisabled={disabledReason !== null}
        accessibilityHint={disabledReason ?? undefined}
        onPress={toggleBookmark}
      />
    </DisabledReason>
  );
}
