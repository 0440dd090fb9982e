import type { EventPeriod, Post } from '@quadwire/contract';
import type { Icon } from 'phosphor-react-native';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAddToCalendar } from '../../hooks/detail/usePostExport';
import { createThemedStyles, radii, sizes, useTheme } from '../../theme';
import { formatEventRange } from '../../utils/dateFormat';
import { AppText, Button, DetailRow, detailRowLeadingSize } from '../common';

export function EventDetails({ post }: { post: Post & EventPeriod }): ReactElement {
  const { t } = useTranslation();
  const { mutate: addToCalendar, isPending } = useAddToCalendar();
  return (
    <>
      <EventField
        icon={CalendarBlankIcon}
        label={t('post.event.when')}
        value={formatEventRange(post.eventStart, post.eventEnd)}
      />
      {post.eventLocation !== null && (
        <EventField icon={MapPinIcon} label={t('post.event.where')} value={post.eventLocation} />
      )}
      <Button
        label={t('post.event.addToCalendar')}
        icon={CalendarPlusIcon}
        variant="secondary"
        size="medium"
        isLoading={isPending}
        onPress={() => addToCalendar(post)}
      />
    </>
  );
}

interface EventFieldProps {
  icon: Icon;
  label: string;
  value: string;
}

function EventField({ icon: FieldIcon, label, value }: EventFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <DetailRow
      leading={
        <View style={styles.iconBox}>
          <FieldIcon size={sizes.smallIcon} color={colors.textPrimary} />
        </View>
      }
    >
      <AppText variant="caption" color="textTertiary">
        {label}
      </AppText>
      <AppText selectable weight="semibold">
        {value}
      </AppText>
    </DetailRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  iconBox: {
    width: detailRowLeadingSize,
    height: detailRowLeadingSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.image,
    backgroundColor: colors.controlBackground,
  },
}));
