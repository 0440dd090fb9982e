import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { joinLastWords } from '../../utils/lineBreaks';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Button, type ButtonAction } from './Button';
import { ModalLayer } from './ModalLayer';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The confirmed action is in flight; the dialog cannot be cancelled meanwhile. */
  isLoading?: boolean;
  /** A second choice between confirming and cancelling. */
  alternative?: ButtonAction;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  alternative,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  function cancelUnlessLoading(): void {
    if (!isLoading) onCancel();
  }

  return (
    <ModalLayer isVisible={isVisible} label={title} onClose={cancelUnlessLoading}>
      <View style={styles.container}>
        <Backdrop onPress={cancelUnlessLoading} />
        <View style={styles.card}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
            <AppText role="heading" variant="rowTitle" isCentered>
              {joinLastWords(title, fontScale)}
            </AppText>
            <AppText color="textSecondary" isCentered>
              {message}
            </AppText>
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            size="medium"
            isLoading={isLoading}
            onPress={() => onConfirm()}
          />
          {alternative && (
            <Button {...alternative} variant="secondary" size="medium" isDisabled={isLoading} />
          )}
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant={alternative ? 'text' : 'secondary'}
            size="medium"
            isDisabled={isLoading}
            onPress={() => onCancel()}
          />
        </View>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  card: {
    gap: spacing.sm,
    padding: spacing.xl,
    width: '100%',
    maxWidth: 320,
    maxHeight: '85%',
    borderRadius: radii.group,
    borderWidth: sizes.hairline,
    borderColor: colors.separator,
    backgroundColor: colors.screenBackground,
  },
  text: { gap: spacing.sm, paddingBottom: spacing.md },
}));
