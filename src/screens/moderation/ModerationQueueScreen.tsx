import { ShieldSlashIcon } from 'phosphor-react-native/src/icons/ShieldSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, StackHeader } from '../../components/common';
import { ModerationQueue } from '../../components/moderation/ModerationQueue';
import { useCurrentUser } from '../../store/sessionStore';
import type { RootStackScreenProps } from '../../types/navigation';

export function ModerationQueueScreen({
  navigation,
}: RootStackScreenProps<'ModerationQueue'>): ReactElement {
  const { t } = useTranslation();
  const { isModerator } = useCurrentUser();
  return (
    <Screen>
      <StackHeader title={t('moderation.title')} />
      {isModerator ? (
        <ModerationQueue />
      ) : (
        <EmptyState
          icon={ShieldSlashIcon}
          title={t('moderation.revoked.title')}
          description={t('moderation.revoked.description')}
          action={{ label: t('moderation.revoked.action'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
