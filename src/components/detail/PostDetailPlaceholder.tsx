import { FileDashedIcon } from 'phosphor-react-native/src/icons/FileDashed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasErrorReason } from '../../api/apiError';
import { radii, sizes, spacing } from '../../theme';
import {
  DetailRow,
  detailRowLeadingSize,
  EmptyState,
  ErrorState,
  Skeleton,
  SkeletonBlock,
} from '../common';

interface PostDetailPlaceholderProps {
  error: Error | null;
  isFetching: boolean;
  onRetry: () => void;
  onLeave: () => void;
}

/** What Post detail shows without a stored post: a skeleton, an error, or that it is unavailable. */
export function PostDetailPlaceholder({
  error,
  isFetching,
  onRetry,
  onLeave,
}: PostDetailPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  if (isFetching) {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width={48} height={20} />
        <SkeletonBlock height={26} />
        <SkeletonBlock width="60%" height={26} />
        <DetailRow
          leading={
            <SkeletonBlock
              width={detailRowLeadingSize}
              height={detailRowLeadingSize}
              radius={radii.full}
            />
          }
        >
          <SkeletonBlock width="45%" height={16} />
        </DetailRow>
        <SkeletonBlock height={16} />
        <SkeletonBlock height={16} />
        <SkeletonBlock width="75%" height={16} />
      </Skeleton>
    );
  }
  if (error && !hasErrorReason(error, 'not_found')) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon={FileDashedIcon}
      title={t('post.unavailable.title')}
      description={t('post.unavailable.description')}
      action={{ label: t('post.unavailable.action'), onPress: onLeave }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingHorizontal: sizes.screenMargin },
});
