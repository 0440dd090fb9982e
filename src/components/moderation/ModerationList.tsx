import { REPORTED_TEXT_RETENTION_DAYS } from '@quadwire/contract';
import type { ListRenderItem } from '@shopify/flash-list';
import type { Icon } from 'phosphor-react-native';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  ModerationListItems,
  ModerationListName,
} from '../../api/services/moderation.service';
import { useModerationList } from '../../hooks/moderation/useModeration';
import { EmptyState } from '../common';
import { PagedQueryList } from '../list/PagedQueryList';
import { QueueSkeletonRow } from './QueueRow';

const emptyIcons: Record<ModerationListName, Icon> = {
  reports: ShieldCheckIcon,
  hidden: EyeSlashIcon,
  deleted: TrashIcon,
  log: ClockCounterClockwiseIcon,
};

interface ModerationListProps<Name extends ModerationListName> {
  listName: Name;
  keyExtractor: (item: ModerationListItems[Name]) => string;
  renderItem: ListRenderItem<ModerationListItems[Name]>;
  /** Replaces the list's own empty state. */
  emptyState?: ReactElement;
}

export function ModerationList<Name extends ModerationListName>({
  listName,
  emptyState,
  ...listProps
}: ModerationListProps<Name>): ReactElement {
  const { t } = useTranslation();
  const query = useModerationList(listName);
  const textKey: `moderation.lists.${ModerationListName}` = `moderation.lists.${listName}`;
  return (
    <PagedQueryList
      key={listName}
      {...listProps}
      query={query}
      SkeletonRow={QueueSkeletonRow}
      emptyState={
        emptyState ?? (
          <EmptyState
            icon={emptyIcons[listName]}
            title={t(`${textKey}.emptyTitle`)}
            description={t(`${textKey}.emptyDescription`, {
              retentionDays: REPORTED_TEXT_RETENTION_DAYS,
            })}
          />
        )
      }
    />
  );
}
