import { ShieldSlashIcon } from 'phosphor-react-native/src/icons/ShieldSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, StackHeader } from '../../components/common';
import { ModerationQueue } from '../../components/moderation/ModerationQueue';
import { useCurrentUser } from '../../store/sessionStore';
import type { RootStackScreenProps } from '../../types/navigation';
import { canModerate } from '../../utils/moderationActions';

export function ModerationQueueScreen({
  navigation,
}: RootStackScreenProps<'ModerationQueue'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const denialReason = user.isModerator ? 'suspended' : 'revoked';
  return (
    <Screen>
      <StackHeader title={t('moderation.title')} />
      {canModerate(user) ? (
        <ModerationQueue />
      ) : (
        <EmptyState
          icon={ShieldSlashIcon}
          title={t(`moderation.${denialReason}.title`)}
          description={t(`moderation.${denialReason}.description`)}
          action={{ label: t('moderation.leave'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
