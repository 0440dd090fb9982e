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
import { useModerationSummary } from '../../hooks/moderation/useModerationSummary';
import { useAccountDeletion } from '../../hooks/profile/useAccountDeletion';
import { useAccountExport } from '../../hooks/profile/useAccountExport';
import { useIsOffline } from '../../store/networkStore';
import { useCurrentUser } from '../../store/sessionStore';
import { spacing } from '../../theme';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { email, isModerator } = useCurrentUser();
  const isOffline = useIsOffline();
  const { isExporting, downloadedByteCount, startExport } = useAccountExport();
  const moderationSummary = useModerationSummary();
  const accountDeletion = useAccountDeletion();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isLastModerator = isModerator && moderationSummary.data?.isLastModerator;

  function confirmDeletion(): void {
    if (isModerator) void moderationSummary.refetch();
    setIsConfirmingDeletion(true);
  }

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
            description={
              isExporting
                ? t('profile.account.exportProgress', {
                    megabytes: (downloadedByteCount / 1e6).toFixed(1),
                  })
                : t('profile.account.exportDescription')
            }
            trailing={null}
            isDisabled={isOffline || isExporting}
            onPress={startExport}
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
            onPress={confirmDeletion}
          />
        </RowGroup>
      </ScreenScrollView>
      <ConfirmDialog
        isVisible={isConfirmingDeletion}
        isDestructive
        isLoading={accountDeletion.isPending || moderationSummary.isLoading}
        title={t(`profile.account.${isLastModerator ? 'lastModeratorTitle' : 'deleteTitle'}`)}
        message={t(`profile.account.${isLastModerator ? 'lastModeratorMessage' : 'deleteMessage'}`)}
        confirmLabel={t('profile.account.deleteConfirm')}
        onConfirm={accountDeletion.startWrite}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ address: { gap: spacing.xs, marginBottom: spacing.sm } });
