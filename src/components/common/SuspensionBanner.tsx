import { PauseCircleIcon } from 'phosphor-react-native/src/icons/PauseCircle';
import type { ReactElement } from 'react';

import { getSuspensionMessage } from '../../api/errorMessage';
import { useCurrentUser } from '../../store/sessionStore';
import { Banner } from './Banner';

/** Tells the signed-in member, if suspended, why and until when. */
export function SuspensionBanner(): ReactElement | null {
  const { suspension } = useCurrentUser();
  if (suspension === null) return null;
  return (
    <Banner
      isRounded
      tone="error"
      icon={PauseCircleIcon}
      message={getSuspensionMessage(suspension)}
    />
  );
}
