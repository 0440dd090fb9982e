import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchMetadata } from '../../store/posts/sources/searchSource';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { AppText } from '../common';
import { AuthorResults } from './AuthorResults';

interface SearchResultsHeaderProps {
  metadata: SearchMetadata;
  onOpenAuthor: () => void;
}

export function SearchResultsHeader({
  metadata: { authors, correctedQuery },
  onOpenAuthor,
}: SearchResultsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      {correctedQuery !== null && (
        <AppText role="status" variant="excerpt" color="textSecondary" style={styles.correction}>
          {t('feed.search.correction')}{' '}
          <AppText variant="excerpt" weight="bold">
            {correctedQuery}
          </AppText>
        </AppText>
      )}
      {authors.length > 0 && <AuthorResults authors={authors} onOpen={onOpenAuthor} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  correction: {
    paddingVertical: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.separator,
  },
}));
