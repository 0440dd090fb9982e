import { removeCheckMarks, type Post } from '@quadwire/contract';
import { useNavigation } from '@react-navigation/native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useClock } from '../../hooks/common/useClock';
import { sizes, spacing, useTheme } from '../../theme';
import { formatRelativeTime } from '../../utils/dateFormat';
import {
  AuthorName,
  Avatar,
  CaptionLine,
  DetailRow,
  detailRowLeadingSize,
  OpacityPressable,
} from '../common';
import { formatPostOrigin } from './SourceLink';

/** Who wrote the post and when. It opens the author's page. */
export function PostByline({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { id: memberId, displayName, faculty } = post.author;
  const postedTime = useClock((nowMs) => formatRelativeTime(post.createdAt, nowMs));
  return (
    <OpacityPressable
      testID="post-byline"
      accessibilityHint={t('author.openHint')}
      onPress={() => navigation.navigate('Author', { memberId })}
      style={styles.byline}
    >
      <View style={styles.author}>
        <DetailRow
          leading={<Avatar memberId={memberId} name={displayName} size={detailRowLeadingSize} />}
        >
          <AuthorName author={post.author} weight="semibold" />
          <CaptionLine
            parts={[
              formatPostOrigin(post) ?? removeCheckMarks(faculty ?? ''),
              postedTime,
              post.editedAt && t('post.edited'),
            ]}
          />
        </DetailRow>
      </View>
      <CaretRightIcon size={sizes.smallIcon} color={colors.textTertiary} />
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  byline: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  author: { flex: 1 },
});
