import { addDays, toCalendarDate } from '@/domain/calendarDate';
import { getDefaultDeadline } from '@/domain/inspectionRules';
import { isWorkingDay } from '@/domain/workingDays';
import type { CalendarDate, EventKind } from '@/types/records';

import { createRandomUuid } from '../server/randomValues';
import type { DayIndex, ScaffoldPlan, SitePlan } from './planTypes';
import { ScaffoldRecorder, type SeedContext } from './scaffoldRecorder';
import { WORKING_DAY_RULES, type Timeline } from './timeline';

interface SiteHistory {
  context: SeedContext;
  timeline: Timeline;
  siteId: string;
  plan: SitePlan;
}

/** A public holiday can stretch a week, so a release lasts at least until the next one. */
function getDeadline(timeline: Timeline, plan: ScaffoldPlan, day: DayIndex): CalendarDate {
  const nextRelease = plan.releases.find((release) => release.day < day);
  if (!nextRelease && plan.validForDays !== undefined) return addDays(timeline.today, plan.validForDays);
  const defaultDeadline = getDefaultDeadline(timeline.getDate(day));
  const nextReleaseDate = timeline.getDate(nextRelease?.day ?? day);
  return nextReleaseDate > defaultDeadline ? nextReleaseDate : defaultDeadline;
}

function scheduleEvent(
  { context, timeline, siteId }: SiteHistory,
  day: DayIndex,
  event: { kind: EventKind; note?: string },
  recorders: ScaffoldRecorder[],
): void {
  timeline.schedule(day, 6, 15, async (time) => {
    const targets = recorders.map((recorder) => {
      const eventId = createRandomUuid();
      if (event.kind !== 'unused_today') recorder.blockIds.push(eventId);
      return { client_id: eventId, scaffold_id: recorder.scaffoldId };
    });
    await context.clients.foreman.atTime(time).call('reportEvent', {
      body: {
        ...event,
        client_id: createRandomUuid(),
        site_id: siteId,
        occurred_on: toCalendarDate(time),
        reported_at: time.toISOString(),
        targets,
      },
    });
  });
}

function scheduleDailyChecks(site: SiteHistory, recorder: ScaffoldRecorder, scaffoldIndex: number): void {
  const { timeline } = site;
  const { plan } = recorder;
  const lastDeadline = getDeadline(timeline, plan, plan.releases.at(-1)?.day ?? 0);
  const skippedDays = [site.plan.storm?.day, ...(plan.uncheckedDays ?? []), ...(plan.unusedDays ?? [])];
  for (let day = (plan.releases[0]?.day ?? 0) - 1; day >= (plan.dismantledDay ?? 0); day--) {
    const date = timeline.getDate(day);
    const minute = 32 + scaffoldIndex * 6 + ((day * 7) % 5);
    const defect = plan.defects?.find((candidate) => candidate.day === day);
    if (defect) {
      const dueOn =
        defect.dueInDays === undefined
          ? undefined
          : addDays(defect.closing ? date : timeline.today, defect.dueInDays);
      timeline.schedule(day, 6, minute, (time) => recorder.check(time, 'foreman', { defect, dueOn }));
    } else if (!skippedDays.includes(day) && date <= lastDeadline && isWorkingDay(date, WORKING_DAY_RULES)) {
      timeline.schedule(day, 6, minute, (time) => recorder.check(time, 'foreman'));
      if (plan.isSharedWithPainter && day <= 3)
        timeline.schedule(day, 7, minute - 15, (time) => recorder.check(time, 'painter'));
    }
  }
}

function scheduleScaffoldHistory(site: SiteHistory, recorder: ScaffoldRecorder, scaffoldIndex: number): void {
  const { timeline } = site;
  const { plan } = recorder;
  timeline.schedule(plan.erectedDay, 10, scaffoldIndex * 9, (time) => recorder.erect(time));
  for (const release of plan.releases) {
    const deadline = getDeadline(timeline, plan, release.day);
    timeline.schedule(release.day, 13, 55 + scaffoldIndex * 25, (time) =>
      recorder.release(time, release, deadline),
    );
  }
  const [firstRelease] = plan.releases;
  if (firstRelease)
    timeline.schedule(firstRelease.day, 14, 15 + scaffoldIndex * 25, (time) =>
      recorder.check(time, 'foreman'),
    );
  scheduleDailyChecks(site, recorder, scaffoldIndex);
  for (const defect of plan.defects ?? []) {
    const { closing } = defect;
    if (!closing) continue;
    timeline.schedule(closing.day, 11, 35, (time) =>
      recorder.closeDefect(time, defect, closing.remark, closing.picture),
    );
  }
  for (const day of plan.unusedDays ?? []) scheduleEvent(site, day, { kind: 'unused_today' }, [recorder]);
  if (plan.dismantledDay !== undefined)
    timeline.schedule(plan.dismantledDay, 15, 40, (time) => recorder.dismantle(time));
}

export function scheduleSiteHistory(site: SiteHistory): void {
  const recorders = site.plan.scaffolds.map((plan) => new ScaffoldRecorder(site.context, site.siteId, plan));
  recorders.forEach((recorder, index) => scheduleScaffoldHistory(site, recorder, index));
  const { storm } = site.plan;
  if (storm) scheduleEvent(site, storm.day, { kind: 'storm', note: storm.note }, recorders);
}
