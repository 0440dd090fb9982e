import type { NotificationKind } from '@quadwire/contract';

import { EVENT_KINDS } from './event-kinds';
import type { KindDefinition, KindDefinitions } from './kind-definition';
import { MODERATION_KINDS } from './moderation-kinds';

const KINDS: KindDefinitions<NotificationKind> = { ...EVENT_KINDS, ...MODERATION_KINDS };

export function getKindDefinition(kind: NotificationKind): KindDefinition {
  return KINDS[kind] as KindDefinition;
}
