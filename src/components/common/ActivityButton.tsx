import { useNavigation } from '@react-navigation/native';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePollStatus } from '../../store/sync/pollStore';
import { IconButton } from './IconButton';

export function ActivityButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = usePollStatus('unreadNotificationCount') ?? 0;
  return (
    <IconButton
      icon={BellIcon}
      label={count > 0 ? t('activity.unreadLabel', { count }) : t('activity.title')}
      hasDot={count > 0}
      onPress={() => navigation.navigate('Activity')}
    />
  );
}
