import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useModerationCount } from '../../hooks/moderation/useModerationCount';
import { requestPoll } from '../../store/sync/pollStore';
import { createThemedStyles, radii } from '../../theme';
import { AppText, SettingsRow } from '../common';

export function ModerationRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const count = useModerationCount();
  useFocusEffect(requestPoll);
  const countProps = count > 0 && {
    'aria-label': t('profile.moderationQueueWithCount', { count }),
    trailing: (
      <View style={styles.badge}>
        <AppText variant="chip" color="errorText" isCentered>
          {count}
        </AppText>
      </View>
    ),
  };

  return (
    <SettingsRow
      icon={ShieldCheckIcon}
      label={t('moderation.title')}
      onPress={() => navigation.navigate('ModerationQueue')}
      {...countProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radii.full,
    backgroundColor: colors.errorBackground,
  },
}));
