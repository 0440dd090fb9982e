import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StepHeading } from '../../components/auth/StepHeading';
import {
  AppText,
  Button,
  ConnectionBanner,
  Screen,
  ScreenScrollView,
} from '../../components/common';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useCurrentUserRefresh } from '../../hooks/app/useCurrentUserRefresh';
import { useProfileForm } from '../../hooks/profile/useProfileForm';
import { useServices } from '../../platform/services';
import { signOut } from '../../store/sessionLifecycle';
import { spacing } from '../../theme';
import type { RootStackScreenProps } from '../../types/navigation';
import { showToast } from '../../utils/toast';

export function ProfileSetupScreen({
  navigation,
}: RootStackScreenProps<'ProfileSetup'>): ReactElement {
  const { t } = useTranslation();
  const { tokenStorage } = useServices();
  const form = useProfileForm((user, update) => {
    if (user.displayName !== null && user.displayName !== update.displayName) {
      showToast(t('profile.alreadySetUp', { name: user.displayName }));
    }
  });
  // Setup that is finished on another device closes this screen.
  useCurrentUserRefresh();

  function renderPolicyLink(routeName: 'CommunityRules' | 'PrivacyNotice'): ReactElement {
    return (
      <AppText
        role="link"
        variant="footnote"
        weight="semibold"
        onPress={() => navigation.navigate(routeName)}
        style={[styles.consent, styles.link]}
      />
    );
  }

  return (
    <Screen>
      <ConnectionBanner />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <StepHeading title={t('auth.setup.title')} titleVariant="detailTitle">
          {t('auth.setup.description')}
        </StepHeading>
        <ProfileFields form={form} submitLabel={t('auth.setup.submit')} />
        <AppText variant="footnote" color="textSecondary" isCentered style={styles.consent}>
          <Trans
            i18nKey="auth.setup.consent"
            components={{
              rules: renderPolicyLink('CommunityRules'),
              privacy: renderPolicyLink('PrivacyNotice'),
            }}
          />
        </AppText>
        <Button
          label={t('auth.setup.useAnotherAddress')}
          variant="text"
          size="small"
          onPress={() => signOut(tokenStorage)}
          style={styles.signOutButton}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.xxl, paddingTop: spacing.xxxl },
  consent: { lineHeight: 24 },
  link: { textDecorationLine: 'underline' },
  signOutButton: { marginTop: 'auto', alignSelf: 'center' },
});
