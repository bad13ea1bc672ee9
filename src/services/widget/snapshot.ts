import { listOpenTaskDates } from '@/db/widgetRepository';
import { addDays, listDates, toLocalDate } from '@/domain/dates';
import { buildWidgetDay, WIDGET_FORMAT_VERSION, type WidgetDay, type WidgetSnapshot } from '@/domain/widgetSnapshot';
import type { IsoDate } from '@/types/dates';

import { loadAgenda } from '../agenda';
import type { ServiceContext } from '../context';

const UPCOMING_DAY_COUNT = 14;

/** Each day is a separate read, so a check-off waits in the database queue for one day at most. */
export async function loadWidgetSnapshot(context: ServiceContext): Promise<WidgetSnapshot> {
  const today = toLocalDate(context.adapters.clock.getNow());
  const upcomingRange = { startDate: addDays(today, 1), endDate: addDays(today, UPCOMING_DAY_COUNT) };
  const openTasks = await context.database.runRead((sql) => listOpenTaskDates(sql, upcomingRange.endDate));

  async function loadDay(date: IsoDate): Promise<WidgetDay> {
    const [agendaDay] = await loadAgenda(context, { startDate: date, endDate: date }, today);
    return buildWidgetDay(date, agendaDay?.todos ?? [], openTasks);
  }

  const firstDay = await loadDay(today);
  const upcomingDays: WidgetDay[] = [];
  for (const date of listDates(upcomingRange)) upcomingDays.push(await loadDay(date));
  return { formatVersion: WIDGET_FORMAT_VERSION, ...firstDay, upcomingDays };
}
