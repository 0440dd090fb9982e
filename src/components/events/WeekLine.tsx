import type { ReactElement } from 'react';

import { useAgenda } from '../../hooks/events/useAgenda';
import { summarizeWeek } from '../../utils/agendaSummary';
import { AgendaLine } from './AgendaLine';

/** The line on Events, which is always present. */
export function WeekLine(): ReactElement {
  const agenda = useAgenda('all');
  return <AgendaLine summary={agenda && summarizeWeek(agenda)} />;
}
