import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface EmptyStateProps {
  icon: Icon;
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void };
}

/** Fills the space of absent content with an icon, a sentence and at most one action. */
export function EmptyState({
  icon: StateIcon,
  title,
  description,
  action,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <StateIcon size={36} color={colors.textTertiary} />
      </View>
      <View style={styles.text}>
        <AppText variant="rowTitle" isCentered>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="excerpt" color="textSecondary" isCentered>
            {description}
          </AppText>
        )}
      </View>
      {action && <Button label={action.label} size="medium" onPress={() => action.onPress()} />}
    </View>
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
