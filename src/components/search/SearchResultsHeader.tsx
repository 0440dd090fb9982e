import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchMetadata } from '../../store/posts/sources/searchSource';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { AppText } from '../common';

export function SearchResultsHeader({ correctedQuery }: SearchMetadata): ReactElement {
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
