import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackupCodeStep } from '../../components/auth/BackupCodeStep';
import { CodeStep } from '../../components/auth/CodeStep';
import { EmailStep } from '../../components/auth/EmailStep';
import { AppText, Button, ConnectionBanner, Logo, ScreenScrollView } from '../../components/common';
import { useCommunityConfig } from '../../hooks/app/useCommunityConfig';
import { useSignIn } from '../../hooks/auth/useSignIn';
import { createThemedStyles, sizes, spacing } from '../../theme';
import type { RootStackScreenProps } from '../../types/navigation';

const brandHeightRatio = 0.35;
const stepComponents = { email: EmailStep, code: CodeStep, backupCode: BackupCodeStep };

export function SignInScreen({ navigation }: RootStackScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const brandHeight = useWindowDimensions().height * brandHeightRatio - insets.top;
  const communityName = useCommunityConfig().data?.communityName;
  const flow = useSignIn();
  const Step = stepComponents[flow.step];

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScreenScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={[styles.brand, { minHeight: brandHeight }]}>
          <Logo size={56} color="brandText" />
          <AppText
            variant="wordmark"
            color="brandText"
            allowFontScaling={false}
            style={styles.wordmark}
          >
            {t('common.appName')}
          </AppText>
          <AppText color="brandTextSecondary">
            {communityName ? t('auth.tagline', { communityName }) : t('auth.genericTagline')}
          </AppText>
        </View>
        <ConnectionBanner error={flow.error} />
        <View style={styles.form}>
          {/* A new code changes the key, which empties the field and restarts the countdown. */}
          <Step key={flow.resendAtMs} flow={flow} />
        </View>
        {flow.step === 'email' && (
          <Button
            label={t('profile.policies.privacy')}
            variant="text"
            size="small"
            onPress={() => navigation.navigate('PrivacyNotice')}
            style={styles.privacyButton}
          />
        )}
      </ScreenScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  statusBarBackground: { backgroundColor: colors.brandBackground },
  content: { flexGrow: 1, paddingHorizontal: 0, paddingTop: 0, gap: 0 },
  brand: {
    justifyContent: 'flex-end',
    padding: spacing.xxl,
    paddingBottom: spacing.xxxl + spacing.sm,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.separator,
    backgroundColor: colors.brandBackground,
  },
  wordmark: { marginTop: spacing.md },
  form: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.xxl,
    paddingTop: spacing.xxl + spacing.xs,
  },
  privacyButton: { alignSelf: 'center' },
}));
