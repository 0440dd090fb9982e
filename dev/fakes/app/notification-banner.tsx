import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { AppText, IconButton, Logo, ScalePressable } from '../../../src/components/common';
import { radii, sizes, spacing, ThemeContext, themes } from '../../../src/theme';
import { fakePush, useNotificationStore } from './push-service';

const visibilityMs = 30_000;

function dismissNotification(): void {
  useNotificationStore.setState({ message: null });
}

/** Stands in for the system's notification banner. Render it after `<App>`, in the same parent. */
export function FakeNotificationBanner(): ReactElement | null {
  const message = useNotificationStore((state) => state.message);

  useEffect(() => {
    if (message === null) return;
    const timer = setTimeout(dismissNotification, visibilityMs);
    return () => clearTimeout(timer);
  }, [message]);

  if (message === null) return null;
  return (
    <ThemeContext value={themes.dark}>
      <Animated.View role="alert" entering={FadeInUp} style={styles.banner}>
        <ScalePressable
          style={styles.content}
          onPress={() => {
            dismissNotification();
            fakePush.fireOpen(message.data.postId ?? null, message.data.kind);
          }}
        >
          <View style={styles.appIcon}>
            <Logo size={sizes.icon} />
          </View>
          <View style={styles.text}>
            <AppText variant="excerpt" weight="semibold" numberOfLines={2}>
              {message.title}
            </AppText>
            <AppText variant="excerpt" numberOfLines={4}>
              {message.body}
            </AppText>
          </View>
        </ScalePressable>
        <IconButton
          icon={XIcon}
          iconSize={16}
          color="textSecondary"
          label="Dismiss notification"
          onPress={dismissNotification}
        />
      </Animated.View>
    </ThemeContext>
  );
}

const { colors } = themes.dark;

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 20,
    backgroundColor: colors.separator,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  appIcon: {
    padding: spacing.sm,
    borderRadius: radii.image,
    backgroundColor: colors.brandBackground,
  },
  text: { flex: 1 },
});
