import { useNavigation } from '@react-navigation/native';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../common';

export function PrivacyNoticeRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon={FileTextIcon}
      label={t('profile.policies.privacy')}
      onPress={() => navigation.navigate('PrivacyNotice')}
    />
  );
}
