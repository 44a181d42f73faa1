import type { CalendarDate, EventKind } from '@/types/records';

import { type Account, getCurrentInstant } from './account';
import { enqueueMutations, type SaveOptions } from './outboxService';
import { readToday } from './overviewService';

export interface EventInput {
  siteId: string;
  scaffoldIds: string[];
  kind: EventKind;
  note: string | null;
  /** Defaults to today. */
  occurredOn?: CalendarDate;
}

/** Saves one event per scaffold as one request, and resolves to their ids in the order of `scaffoldIds`. */
export async function reportEvent(
  account: Account,
  input: EventInput,
  options?: SaveOptions,
): Promise<string[]> {
  const { createUuid } = account.services;
  const reportId = createUuid();
  const targets = input.scaffoldIds.map((scaffoldId) => ({
    client_id: createUuid(),
    scaffold_id: scaffoldId,
  }));
  await enqueueMutations(
    account,
    async (transaction) => {
      const body = {
        client_id: reportId,
        site_id: input.siteId,
        kind: input.kind,
        note: input.note,
        occurred_on: input.occurredOn ?? (await readToday(transaction, account)),
        reported_at: getCurrentInstant(account),
        targets,
      };
      return [{ kind: 'report_event', siteId: input.siteId, recordId: reportId, body }];
    },
    options,
  );
  return targets.map((target) => target.client_id);
}
