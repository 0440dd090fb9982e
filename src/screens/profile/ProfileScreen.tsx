import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ProfileHeading,
  Button,
  ConnectionBanner,
  RowGroup,
  Screen,
  ScreenScrollView,
  SettingsRow,
  StackHeader,
  SuspensionBanner,
} from '../../components/common';
import { AppearanceRow } from '../../components/profile/AppearanceRow';
import { ModerationRow } from '../../components/profile/ModerationRow';
import { SignOutRow } from '../../components/profile/SignOutRow';
import { NotificationToggleRow } from '../../components/push/NotificationToggleRow';
import { ReportNotificationRow } from '../../components/push/ReportNotificationRow';
import { useCurrentUserRefresh } from '../../hooks/app/useCurrentUserRefresh';
import { useCurrentUser } from '../../store/sessionStore';
import type { RootStackScreenProps } from '../../types/navigation';
import { canModerate } from '../../utils/moderationActions';

export function ProfileScreen({ navigation }: RootStackScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  useCurrentUserRefresh();

  return (
    <Screen>
      <StackHeader title={t('common.profile')} />
      <ConnectionBanner />
      <ScreenScrollView>
        <ProfileHeading member={user} />
        {user.suspension ? (
          <SuspensionBanner />
        ) : (
          <Button
            label={t('profile.edit')}
            variant="secondary"
            size="medium"
            onPress={() => navigation.navigate('EditProfile')}
          />
        )}
        <RowGroup>
          <SettingsRow
            icon={NotePencilIcon}
            label={t('feed.myPosts.title')}
            onPress={() => navigation.navigate('MyPosts')}
          />
          <SettingsRow
            icon={BookmarkSimpleIcon}
            label={t('feed.bookmarks.title')}
            onPress={() => navigation.navigate('Bookmarks')}
          />
          {canModerate(user) && <ModerationRow />}
          {canModerate(user) && <ReportNotificationRow />}
        </RowGroup>
        <RowGroup>
          <NotificationToggleRow />
          <AppearanceRow />
          <SettingsRow
            icon={ProhibitIcon}
            label={t('profile.blocks.title')}
            onPress={() => navigation.navigate('BlockedMembers')}
          />
        </RowGroup>
        <RowGroup>
          <SettingsRow
            icon={BookOpenIcon}
            label={t('profile.policies.row')}
            onPress={() => navigation.navigate('CommunityRules')}
          />
          <SettingsRow
            icon={LockSimpleIcon}
            label={t('profile.account.title')}
            onPress={() => navigation.navigate('Account')}
          />
          <SignOutRow />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
