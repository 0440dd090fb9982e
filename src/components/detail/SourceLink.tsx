import type { Post } from '@quadwire/contract';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '../../i18n';
import { openLink } from '../../utils/openLink';
import { Button } from '../common';

function getSiteName(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

/** Returns the byline's "From news.example.edu" of an imported post that has a page of its own. */
export function formatPostOrigin({ sourceUrl }: Post): string | null {
  return sourceUrl ? i18n.t('post.source.from', { site: getSiteName(sourceUrl) }) : null;
}

/** Opens the original of an imported post in the phone's browser. */
export function SourceLink({ post: { sourceUrl, category } }: { post: Post }): ReactElement | null {
  const { t } = useTranslation();
  if (!sourceUrl) return null;
  return (
    <Button
      role="link"
      label={t(category === 'event' ? 'post.source.openEvent' : 'post.source.openStory')}
      accessibilityHint={t('post.source.hint', { site: getSiteName(sourceUrl) })}
      icon={ArrowSquareOutIcon}
      variant="secondary"
      size="medium"
      onPress={() => openLink(sourceUrl)}
    />
  );
}
