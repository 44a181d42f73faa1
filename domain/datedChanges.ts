import type { CalendarDate, Configuration, Inspection, Scaffold, Site, SiteRules } from '@/types/records';

import { getInstantDate } from './calendarDate';
import { getConfiguration, isSameConfiguration } from './scaffoldStatus';

/** `previous` applied until the day before `changed_on`. A list of changes is ordered oldest first. */
export interface DatedChange<Values> {
  changed_on: CalendarDate;
  previous: Values;
}

export interface Transition<Values> extends DatedChange<Values> {
  next: Values;
}

type ChangedScaffold = Configuration & Pick<Scaffold, 'configuration_changes'>;

/** Appends nothing unless `change` is after the last one, so there is at most one a day. The server has its twin. */
export function appendChange<Values>(
  changes: DatedChange<Values>[],
  change: DatedChange<Values>,
): DatedChange<Values>[] {
  return changes.some(({ changed_on }) => changed_on >= change.changed_on) ? changes : [...changes, change];
}

export function getSiteRules({ working_weekdays, federal_state, archived }: SiteRules): SiteRules {
  return { working_weekdays, federal_state, archived };
}

export function isSameSiteRules(left: SiteRules, right: SiteRules): boolean {
  return (
    left.working_weekdays.join() === right.working_weekdays.join() &&
    left.federal_state === right.federal_state &&
    left.archived === right.archived
  );
}

/** In a copy that was stored without changes, only the current archiving has a date. */
export function getRuleChanges(site: Site): DatedChange<SiteRules>[] {
  const changes = site.rule_changes ?? [];
  if (changes.length > 0 || site.archived_at === null) return changes;
  const previous = { ...getSiteRules(site), archived: false };
  return [{ changed_on: getInstantDate(site.archived_at), previous }];
}

export function getRulesAtEndOfDay(site: Site, date: CalendarDate): SiteRules {
  return getRuleChanges(site).find((change) => change.changed_on > date)?.previous ?? getSiteRules(site);
}

/**
 * Undated edits may precede a scaffold's first dated change. There, an inspection that comes before that change is
 * the nearest evidence, so no day of a release that an undated edit ended has the release's configuration.
 */
export function getConfigurationAtEndOfDay(
  scaffold: ChangedScaffold,
  qualifiedInspections: Pick<Inspection, 'performed_on' | 'configuration'>[],
  date: CalendarDate,
): Configuration {
  const changes = scaffold.configuration_changes ?? [];
  const [firstChange] = changes;
  const nextInspection = qualifiedInspections.find((row) => row.performed_on > date);
  if (nextInspection && (!firstChange || nextInspection.performed_on < firstChange.changed_on))
    return nextInspection.configuration;
  return changes.find((change) => change.changed_on > date)?.previous ?? getConfiguration(scaffold);
}

/** Leaves out a change that was undone on the same day. */
function listTransitions<Values>(
  changes: DatedChange<Values>[],
  current: Values,
  isSame: (left: Values, right: Values) => boolean,
): Transition<Values>[] {
  return changes
    .map((change, index) => ({ ...change, next: changes[index + 1]?.previous ?? current }))
    .filter(({ previous, next }) => !isSame(previous, next));
}

export function listRuleTransitions(site: Site): Transition<SiteRules>[] {
  return listTransitions(getRuleChanges(site), getSiteRules(site), isSameSiteRules);
}

export function listConfigurationTransitions(scaffold: ChangedScaffold): Transition<Configuration>[] {
  return listTransitions(
    scaffold.configuration_changes ?? [],
    getConfiguration(scaffold),
    isSameConfiguration,
  );
}
