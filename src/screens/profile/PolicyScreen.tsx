import { getPolicyDocument, type CommunityConfig } from '@quadwire/contract';
import * as Clipboard from 'expo-clipboard';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import {
  AppText,
  ErrorState,
  RowGroup,
  Screen,
  ScreenScrollView,
  SettingsRow,
  Skeleton,
  SkeletonBlock,
  StackHeader,
} from '../../components/common';
import { PrivacyNoticeRow } from '../../components/profile/PrivacyNoticeRow';
import { useCommunityConfig } from '../../hooks/app/useCommunityConfig';
import { sizes, spacing } from '../../theme';
import type { RootStackScreenProps } from '../../types/navigation';
import { showToast } from '../../utils/toast';

const skeletonLineWidths = ['100%', '92%', '60%', '40%', '100%', '96%', '74%'] as const;

export function PolicyScreen({
  route,
}: RootStackScreenProps<'CommunityRules' | 'PrivacyNotice'>): ReactElement {
  const { t } = useTranslation();
  const { data: config, error, refetch } = useCommunityConfig();
  const policyName = route.name === 'CommunityRules' ? 'rules' : 'privacy';

  function renderContent(): ReactElement {
    if (config) return <PolicyText policyName={policyName} config={config} />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <Skeleton style={styles.skeleton}>
        {skeletonLineWidths.map((width, index) => (
          <SkeletonBlock key={index} width={width} height={16} />
        ))}
      </Skeleton>
    );
  }

  return (
    <Screen>
      <StackHeader title={t(`profile.policies.${policyName}`)} />
      {renderContent()}
    </Screen>
  );
}

interface PolicyTextProps {
  policyName: 'rules' | 'privacy';
  config: CommunityConfig;
}

function PolicyText({ policyName, config }: PolicyTextProps): ReactElement {
  const { t } = useTranslation();
  const { introduction, sections } = getPolicyDocument(policyName, config);

  async function composeMail(): Promise<void> {
    try {
      await Linking.openURL(`mailto:${config.contactEmail}`);
    } catch {
      // The phone has no mail app.
      await Clipboard.setStringAsync(config.contactEmail);
      showToast(t('profile.policies.addressCopied'));
    }
  }

  return (
    <ScreenScrollView contentContainerStyle={styles.document}>
      <AppText variant="detailBody" selectable>
        {introduction}
      </AppText>
      <RowGroup>
        <SettingsRow
          role="link"
          icon={EnvelopeSimpleIcon}
          label={t('profile.policies.contact')}
          description={config.contactEmail}
          onPress={composeMail}
        />
        {policyName === 'rules' && <PrivacyNoticeRow />}
      </RowGroup>
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="rowTitle">
            {heading}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="textSecondary" selectable>
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: sizes.screenMargin, gap: spacing.md },
  document: { gap: spacing.xxl },
  section: { gap: spacing.sm },
});
