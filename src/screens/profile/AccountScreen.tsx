import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  ConfirmDialog,
  ConnectionBanner,
  RowGroup,
  Screen,
  ScreenScrollView,
  SettingsRow,
  StackHeader,
} from '../../components/common';
import { PrivacyNoticeRow } from '../../components/profile/PrivacyNoticeRow';
import { useAccountExport } from '../../hooks/profile/useAccountActions';
import { useAccountDeletion } from '../../hooks/profile/useAccountDeletion';
import { useIsOffline } from '../../store/networkStore';
import { useCurrentUser } from '../../store/sessionStore';
import { spacing } from '../../theme';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const isOffline = useIsOffline();
  const accountExport = useAccountExport();
  const accountDeletion = useAccountDeletion();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <Screen>
      <StackHeader title={t('profile.account.title')} />
      <ConnectionBanner />
      <ScreenScrollView>
        <View style={styles.address}>
          <AppText variant="fieldLabel">{t('profile.account.signedInAs')}</AppText>
          <AppText variant="rowTitle" selectable>
            {email}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {t('profile.account.addressVisibility')}
          </AppText>
        </View>
        <RowGroup>
          <PrivacyNoticeRow />
          <SettingsRow
            icon={DownloadSimpleIcon}
            label={t('profile.account.export')}
            description={t(
              accountExport.isPending
                ? 'profile.account.exportProgress'
                : 'profile.account.exportDescription',
            )}
            trailing={null}
            isDisabled={isOffline || accountExport.isPending}
            onPress={() => accountExport.mutate()}
          />
        </RowGroup>
        <RowGroup>
          <SettingsRow
            icon={TrashIcon}
            label={t('profile.account.delete')}
            description={t('profile.account.deleteDescription')}
            trailing={null}
            isDestructive
            isDisabled={isOffline}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </RowGroup>
      </ScreenScrollView>
      <ConfirmDialog
        isVisible={isConfirmingDeletion}
        isDestructive
        isLoading={accountDeletion.isPending}
        title={t('profile.account.deleteTitle')}
        message={t('profile.account.deleteMessage')}
        confirmLabel={t('profile.account.deleteConfirm')}
        onConfirm={accountDeletion.startWrite}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ address: { gap: spacing.xs, marginBottom: spacing.sm } });
