import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { joinLastWords } from '../../utils/lineBreaks';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';

interface EmptyStateProps {
  icon: Icon;
  title: string;
  description?: string;
  action?: ButtonAction;
  role?: 'alert';
}

/** Replaces absent content with an icon, a sentence and at most one action. Overflow scrolls. */
export function EmptyState({
  icon: StateIcon,
  title,
  description,
  action,
  role,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={styles.circle}>
        <StateIcon size={36} color={colors.textTertiary} />
      </View>
      <View role={role} style={styles.text}>
        <AppText variant="rowTitle" isCentered>
          {joinLastWords(title, fontScale)}
        </AppText>
        {description !== undefined && (
          <AppText variant="excerpt" color="textSecondary" isCentered>
            {joinLastWords(description, fontScale)}
          </AppText>
        )}
      </View>
      {action && <Button {...action} size="medium" onPress={() => action.onPress()} />}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxxl,
  },
  circle: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.controlBackground,
  },
  text: { width: '100%', maxWidth: 300, gap: spacing.xs },
}));
