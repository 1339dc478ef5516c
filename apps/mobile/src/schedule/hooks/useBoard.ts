import { addDays } from '@crm/domain/calendar';
import type { Day } from '@crm/domain/calendar';
import { layOutDay, layOutWeek } from '@crm/domain/visits/board';
import type { Board } from '@crm/domain/visits/board';
import { useCompany, useMember } from '@/session/company';
import { useTeam } from '@/team/hooks/useTeam';
import { useVisitsBetween } from './useVisits';

/** The member's own lane comes first. Someone who has left keeps a lane where they have visits. */
export function useBoard(view: Board['view'], day: Day, room: number) {
  const visits = useVisitsBetween(day, view === 'week' ? addDays(day, 6) : day);
  const { timezone: zone } = useCompany();
  const me = useMember();
  const team = useTeam();
  const busy = new Set(visits.flatMap(({ memberIds }) => memberIds));
  const others = team.filter(({ id, active }) => id !== me.id && (active || busy.has(id)));
  const laneIds = [me.id, ...others.map(({ id }) => id), null];
  const names = new Map(team.map(({ id, name }) => [id, name]));

  return {
    board: (view === 'week' ? layOutWeek : layOutDay)(visits, { day, zone, laneIds, room }),
    laneName: (memberId: string | null) => names.get(memberId ?? '') ?? 'Unassigned',
  };
}
