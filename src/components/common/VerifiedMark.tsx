import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../theme';

export function VerifiedMark({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('author.verified')}>
      <SealCheckIcon size={size} weight="fill" color={colors.newsChipText} />
    </View>
  );
}
