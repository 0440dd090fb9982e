import type { CampusNotice } from '@quadwire/contract';
import { useNavigation } from '@react-navigation/native';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { usePostList } from '../../hooks/feed/usePostList';
import { useCampusNotice } from '../../hooks/notice/useCampusNotice';
import { blockSecondTap } from '../../store/doubleTapStore';
import { dismissNotice, useNoticeStore } from '../../store/noticeStore';
import { noticeSource } from '../../store/posts/sources/noticeSource';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { AppText, IconButton, OpacityPressable } from '../common';

/** The campus notice above Home, unless the member has dismissed it. */
export function NoticeBanner(): ReactElement | null {
  const notice = useCampusNotice();
  const dismissedId = useNoticeStore((state) => state.dismissedId);
  if (notice === null || notice.id === dismissedId) return null;
  return <NoticeCard key={notice.id} notice={notice} />;
}

function NoticeCard({ notice: { id, postId, title } }: { notice: CampusNotice }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  usePostList(noticeSource);
  useAnnouncement(t('notice.announcement', { title }));

  function dismissCard(): void {
    blockSecondTap();
    dismissNotice(id);
  }

  return (
    <View testID="campus-notice" style={styles.card}>
      <OpacityPressable
        onPress={() => navigation.navigate('PostDetail', { postId })}
        style={styles.content}
      >
        <MegaphoneIcon size={22} color={colors.errorText} />
        <View style={styles.text}>
          <AppText variant="chip" color="errorText">
            {t('notice.title')}
          </AppText>
          <AppText weight="semibold">{title}</AppText>
        </View>
      </OpacityPressable>
      <IconButton
        icon={XIcon}
        iconSize={18}
        color="textSecondary"
        label={t('notice.dismiss')}
        onPress={dismissCard}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: sizes.screenMargin,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.group,
    backgroundColor: colors.errorBackground,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
}));
