import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useCommunityConfig } from '../../hooks/app/useCommunityConfig';
import { useEventNotifications } from '../../hooks/push/useEventNotifications';
import { useServices } from '../../platform/services';
import {
  dismissNotificationPrompt,
  useNotificationPromptStore,
} from '../../store/notificationPromptStore';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { showToast } from '../../utils/toast';
import { AppText, Button, IconButton } from '../common';

/** With less room for the message at the default text size, the button moves beneath it. */
const minMessageWidth = 110;

/** Offers event notifications until the member dismisses it or sets the preference. */
export function NotificationPromptRow(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { settingsLauncher } = useServices();
  const { data: config } = useCommunityConfig();
  const { isOn, isUpdating, errorReason, setIsOn } = useEventNotifications(() =>
    showToast(t('push.prompt.enabled')),
  );
  const isDismissed = useNotificationPromptStore((state) => state.isDismissed);
  if (isDismissed || isOn || !config?.isPushEnabled) return null;

  const hasFailed = errorReason === 'denied' || errorReason === 'unavailable';
  return (
    <View style={styles.row}>
      <BellIcon size={sizes.smallIcon} color={colors.textPrimary} />
      <View style={styles.content}>
        <AppText
          variant="footnote"
          aria-live="polite"
          style={[styles.message, { flexBasis: hasFailed ? '100%' : minMessageWidth * fontScale }]}
        >
          {hasFailed ? t(`push.errorReasons.${errorReason}`) : t('push.prompt.message')}
        </AppText>
        {errorReason === 'denied' ? (
          <Button
            size="small"
            label={t('common.openSettings')}
            onPress={() => void settingsLauncher.openAppSettings()}
          />
        ) : (
          <Button
            size="small"
            label={t('push.prompt.enable')}
            isLoading={isUpdating}
            onPress={() => setIsOn(true)}
          />
        )}
      </View>
      <IconButton
        icon={XIcon}
        iconSize={16}
        color="textSecondary"
        label={t('push.prompt.dismiss')}
        onPress={dismissNotificationPrompt}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: sizes.screenMargin,
    marginTop: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.group,
    backgroundColor: colors.controlBackground,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginLeft: spacing.sm,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
}));
