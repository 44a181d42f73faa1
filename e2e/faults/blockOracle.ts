import type { Mutation } from '@/domain/mutations';
import type { Transaction } from '@/services/database/database';
import type { Snapshot } from '@/services/overviewService';
import type { Defect, Inspection, NewInspection, ScaffoldEvent } from '@/types/records';

import type { World } from './world';

export interface Block {
  id: string;
  scaffoldId: string;
  kind: 'defect' | 'event';
}

interface HeldRecords {
  inspections: Pick<NewInspection, 'scaffold_id' | 'result' | 'acknowledged_block_ids'>[];
  closedDefectIds: string[];
  /** The result of the latest qualified inspection in the outbox, by scaffold id. */
  unsentResults: Map<string, string>;
}

async function selectServerCopies<Row>(
  transaction: Transaction,
  table: string,
  condition: string,
): Promise<Row[]> {
  const rows = await transaction.select<{ confirmed: string }>(
    `SELECT confirmed FROM ${table} WHERE ${condition}`,
  );
  return rows.map((row) => JSON.parse(row.confirmed) as Row);
}

/**
 * Decides whether a phone may show green. It calls none of the app's status or merge code: it knows what the user
 * saved, and reads only the server's copies and the requests in the outbox. A block that it has once seen stays
 * held, so a phone that forgets one is caught too.
 */
export class BlockOracle {
  private readonly heldBlocks = new Map<string, Block>();

  constructor(
    private readonly world: World,
    private readonly phoneName: string,
  ) {}

  holdBlock(block: Block): void {
    this.heldBlocks.set(block.id, block);
  }

  forgetBlock(blockId: string): void {
    this.heldBlocks.delete(blockId);
  }

  async checkSnapshot(transaction: Transaction, snapshot: Snapshot): Promise<void> {
    const records = await this.readHeldRecords(transaction);
    for (const { scaffold, status, trafficLight } of snapshot.sites.flatMap((site) => site.scaffolds)) {
      if (status !== 'released' && trafficLight !== 'green') continue;
      const blocks = [...this.heldBlocks.values()].filter((block) => block.scaffoldId === scaffold.id);
      this.world.incrementCount(blocks.length > 0 ? 'green checked after a block' : 'green checked');
      const reasons = blocks
        .filter((block) => !this.isCleared(block, records))
        .map((block) => `${block.kind} ${block.id}`);
      if (records.unsentResults.get(scaffold.id) === 'not_released') reasons.push('its own "not released"');
      if (reasons.length === 0) continue;
      const violation = `${this.phoneName} shows ${scaffold.label} green while it holds ${reasons.join(', ')}`;
      this.world.violations.push(violation);
      this.world.trace.push(violation);
    }
  }

  private isCleared(block: Block, { inspections, closedDefectIds }: HeldRecords): boolean {
    if (block.kind === 'defect' && !closedDefectIds.includes(block.id)) return false;
    const isAcknowledged = inspections.some(
      ({ result, acknowledged_block_ids }) =>
        ['released', 'conditional'].includes(result) && acknowledged_block_ids?.includes(block.id),
    );
    return isAcknowledged && this.world.tickedBlockIds.has(block.id);
  }

  private async readHeldRecords(transaction: Transaction): Promise<HeldRecords> {
    const defects = await selectServerCopies<Defect>(transaction, 'defects', "confirmed ->> 'color' = 'red'");
    const events = await selectServerCopies<ScaffoldEvent>(
      transaction,
      'events',
      "confirmed ->> 'kind' <> 'unused_today'",
    );
    for (const { id, scaffold_id } of defects)
      this.holdBlock({ id, scaffoldId: scaffold_id, kind: 'defect' });
    for (const { id, scaffold_id } of events) this.holdBlock({ id, scaffoldId: scaffold_id, kind: 'event' });

    const records: HeldRecords = {
      inspections: await selectServerCopies<Inspection>(
        transaction,
        'inspections',
        "confirmed ->> 'kind' = 'qualified'",
      ),
      closedDefectIds: defects.filter((defect) => defect.status === 'closed').map((defect) => defect.id),
      unsentResults: new Map(),
    };
    const entries = await transaction.select<{ state: string; mutation: string }>(
      "SELECT state, mutation FROM outbox WHERE state <> 'done' ORDER BY sequence",
    );
    for (const entry of entries) {
      const mutation = JSON.parse(entry.mutation) as Mutation;
      const isPending = entry.state === 'pending';
      if (mutation.kind === 'close_defect' && isPending) records.closedDefectIds.push(mutation.recordId);
      if (mutation.kind !== 'create_inspection' || mutation.body.kind !== 'qualified') continue;
      if (isPending) records.inspections.push(mutation.body);
      records.unsentResults.set(mutation.body.scaffold_id, mutation.body.result);
    }
    return records;
  }
}
