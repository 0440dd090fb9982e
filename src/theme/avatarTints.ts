import type { ColorName } from './colors';

interface AvatarTint {
  text: ColorName;
  background: ColorName;
}

export const avatarTints: AvatarTint[] = [
  { text: 'newsChipText', background: 'newsChipBackground' },
  { text: 'eventChipText', background: 'eventChipBackground' },
  { text: 'ongoingBadgeText', background: 'ongoingBadgeBackground' },
  { text: 'violetAvatarText', background: 'violetAvatarBackground' },
  { text: 'tealAvatarText', background: 'tealAvatarBackground' },
];

/** The tint depends on the id alone, so a member cannot choose it. */
export function getAvatarTint(memberId: string): AvatarTint {
  const checksum = Array.from(memberId).reduce((sum, digit) => sum + digit.charCodeAt(0), 0);
  return avatarTints[checksum % avatarTints.length]!;
}
