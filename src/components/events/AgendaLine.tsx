import { useNavigation } from '@react-navigation/native';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { barMaxFontScale, sizes, spacing, useTheme } from '../../theme';
import type { AgendaSummary } from '../../utils/agendaSummary';
import { AppText } from '../common';
import { AgendaPressable } from './AgendaPressable';

/**
 * The line above a feed that opens the Agenda. It takes its space before the events have loaded and
 * `summary` is known, so that they do not push the rows down.
 */
export function AgendaLine({ summary }: { summary: AgendaSummary | undefined }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { lead = t('events.agenda.title'), detail = '' } = summary ?? {};

  return (
    <AgendaPressable
      testID="agenda-line"
      aria-label={t('events.agenda.line.hint', { text: `${lead} ${detail}`.trim() })}
      onPress={() => navigation.navigate('Agenda')}
    >
      <View>
        <CalendarCheckIcon size={sizes.smallIcon} color={colors.textPrimary} />
      </View>
      <View style={styles.text}>
        <AppText
          variant="excerpt"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={barMaxFontScale}
          style={styles.lead}
        >
          {lead}
        </AppText>
        <AppText
          variant="excerpt"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={barMaxFontScale}
          style={styles.detail}
        >
          {detail}
        </AppText>
      </View>
      <View>
        <CaretRightIcon size={16} color={colors.textTertiary} />
      </View>
    </AgendaPressable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  lead: { flexShrink: 1 },
  detail: { flexShrink: 0, maxWidth: '70%' },
});
