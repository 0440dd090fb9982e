import { useNavigation } from '@react-navigation/native';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useModerationCount } from '../../hooks/moderation/useModerationCount';
import { barMaxFontScale, sizes, spacing } from '../../theme';
import { ActivityButton } from './ActivityButton';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Logo } from './Logo';

interface TabHeaderProps {
  /** Without a title the header shows the logo and the app's name. */
  title?: string;
  /** A short status beside the title. */
  status?: string;
  /** Replaces the search button. */
  action?: ReactNode;
}

export function TabHeader({ title, status, action }: TabHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviewCount = useModerationCount();
  return (
    <View style={styles.header}>
      <View style={styles.titleGroup}>
        {title === undefined && <Logo size={sizes.icon} />}
        <AppText
          role="heading"
          variant="tabTitle"
          maxFontSizeMultiplier={title === undefined ? 1 : barMaxFontScale}
        >
          {title ?? t('common.appName')}
        </AppText>
        {status !== undefined && (
          <AppText
            variant="caption"
            color="textTertiary"
            numberOfLines={1}
            maxFontSizeMultiplier={barMaxFontScale}
            style={styles.status}
          >
            {status}
          </AppText>
        )}
      </View>
      {action ?? (
        <IconButton
          icon={MagnifyingGlassIcon}
          label={t('common.search')}
          onPress={() => navigation.navigate('Search')}
        />
      )}
      <ActivityButton />
      <IconButton
        icon={UserCircleIcon}
        iconSize={28}
        label={
          reviewCount > 0
            ? t('moderation.profileWithCount', { count: reviewCount })
            : t('common.profile')
        }
        hasDot={reviewCount > 0}
        onPress={() => navigation.navigate('Profile')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: sizes.screenMargin,
    paddingRight: spacing.sm,
  },
  titleGroup: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  status: { flexShrink: 1 },
});
