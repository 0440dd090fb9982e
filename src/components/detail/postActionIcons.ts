import type { Icon } from 'phosphor-react-native';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UserIcon } from 'phosphor-react-native/src/icons/User';

import type { PostAction } from '../../utils/postActions';

export const postActionIcons: Record<PostAction, Icon> = {
  edit: PencilSimpleIcon,
  postAgain: RepeatIcon,
  cancel: CalendarXIcon,
  delete: TrashIcon,
  report: FlagIcon,
  reported: CheckIcon,
  block: ProhibitIcon,
  unblock: ProhibitIcon,
  hide: EyeSlashIcon,
  restore: EyeIcon,
  notice: MegaphoneIcon,
  member: UserIcon,
};
