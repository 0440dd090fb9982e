import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, Logo } from '../../../src/components/common';
import { spacing } from '../../../src/theme';
import { TEST_LOGINS } from '../../test-logins';
import { MailSection } from './mail-section';
import { PanelRow, PanelSection } from './panel-section';

const LOGIN_DESCRIPTIONS = {
  [TEST_LOGINS.student]: 'Reads, likes and posts',
  [TEST_LOGINS.moderator]: 'Also reviews reported posts',
};

export function SidePanel(): ReactElement {
  return (
    <ScrollView role="complementary" style={styles.panel} contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <View style={styles.wordmark}>
          <Logo size={40} />
          <AppText role="heading" variant="wordmark">
            Quadwire
          </AppText>
        </View>
        <AppText color="textSecondary">
          A preview of the phone app. Sign in with a test login, or with any other address at
          example.edu to join as a new member.
        </AppText>
      </View>
      <PanelSection title="Test logins">
        {Object.entries(LOGIN_DESCRIPTIONS).map(([email, description]) => (
          <PanelRow key={email} copyText={email}>
            <AppText selectable weight="semibold">
              {email}
            </AppText>
            <AppText variant="footnote" color="textSecondary">
              {description}
            </AppText>
          </PanelRow>
        ))}
      </PanelSection>
      <MailSection />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { width: 340, height: 780, maxHeight: '100%', flexGrow: 0 },
  content: { gap: spacing.xxxl },
  header: { gap: spacing.md },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
