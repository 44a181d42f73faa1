import type {
  CalendarDate,
  Configuration,
  Defect,
  EventKind,
  Inspection,
  InspectionResult,
  ScaffoldEvent,
  ScaffoldState,
  Stored,
} from '@/types/records';

export type ScaffoldStatus = ScaffoldState | 'overdue';

/** Ordered from worst to best. */
export const TRAFFIC_LIGHTS = ['red', 'overdue', 'yellow', 'green', 'grey'] as const;
export type TrafficLight = (typeof TRAFFIC_LIGHTS)[number];

type StatusInspection = Pick<
  Inspection,
  'id' | 'kind' | 'performed_at' | 'result' | 'next_deadline' | 'configuration' | 'acknowledged_block_ids'
>;

export interface StatusInput {
  today: CalendarDate;
  dismantled: boolean;
  configuration: Configuration;
  inspections: StatusInspection[];
  defects: Pick<Defect, 'id' | 'color' | 'status'>[];
  events: Pick<ScaffoldEvent, 'id' | 'kind'>[];
}

export interface DerivedStatus {
  state: ScaffoldState;
  valid_until: CalendarDate | null;
  status: ScaffoldStatus;
  traffic_light: TrafficLight;
}

export function isRelease(result: InspectionResult): boolean {
  return result === 'released' || result === 'conditional';
}

/** A release that the server refused does not count. */
export function isVoidRelease({ result, sync_state }: Stored<Pick<Inspection, 'result'>>): boolean {
  return sync_state === 'failed' && isRelease(result);
}

export function isBlockingEvent(kind: EventKind): boolean {
  return kind !== 'unused_today';
}

export function isOpenRedDefect(defect: Pick<Defect, 'color' | 'status'>): boolean {
  return defect.color === 'red' && defect.status === 'open';
}

export function getConfiguration({ scaffold_class, load_kn_m2, width_class }: Configuration): Configuration {
  return { scaffold_class, load_kn_m2, width_class };
}

export function isSameConfiguration(left: Configuration, right: Configuration): boolean {
  return (
    left.scaffold_class === right.scaffold_class &&
    left.load_kn_m2 === right.load_kn_m2 &&
    left.width_class === right.width_class
  );
}

/** Returns the qualified inspection with the greatest (`performed_at`, `id`). */
export function findDecidingInspection<Row extends Pick<Inspection, 'id' | 'kind' | 'performed_at'>>(
  inspections: Row[],
): Row | null {
  let deciding: Row | null = null;
  for (const inspection of inspections) {
    if (inspection.kind !== 'qualified') continue;
    const differenceMs = deciding
      ? Date.parse(inspection.performed_at) - Date.parse(deciding.performed_at)
      : 0;
    if (!deciding || differenceMs > 0 || (differenceMs === 0 && inspection.id > deciding.id))
      deciding = inspection;
  }
  return deciding;
}

/** Returns the red defects and blocking events that keep the scaffold blocked. */
export function findUnclearedBlocks<
  DefectRow extends StatusInput['defects'][number],
  EventRow extends StatusInput['events'][number],
>(
  deciding: Pick<Inspection, 'acknowledged_block_ids'> | null,
  defects: DefectRow[],
  events: EventRow[],
): { defects: DefectRow[]; events: EventRow[] } {
  const acknowledgedIds = new Set(deciding?.acknowledged_block_ids);
  return {
    defects: defects.filter(
      (defect) => defect.color === 'red' && (defect.status === 'open' || !acknowledgedIds.has(defect.id)),
    ),
    events: events.filter((event) => isBlockingEvent(event.kind) && !acknowledgedIds.has(event.id)),
  };
}

/** The server's `DeriveScaffoldStatus` is its twin; both run `server/api/status-cases.json`. */
export function deriveScaffoldStatus(input: StatusInput): DerivedStatus {
  if (input.dismantled) {
    return { state: 'dismantled', valid_until: null, status: 'dismantled', traffic_light: 'grey' };
  }

  const deciding = findDecidingInspection(input.inspections);
  const isValidRelease =
    deciding !== null &&
    isRelease(deciding.result) &&
    isSameConfiguration(deciding.configuration, input.configuration);
  const validUntil = isValidRelease ? deciding.next_deadline : null;

  const blocks = findUnclearedBlocks(deciding, input.defects, input.events);
  if (blocks.defects.length > 0 || blocks.events.length > 0) {
    return { state: 'blocked', valid_until: validUntil, status: 'blocked', traffic_light: 'red' };
  }
  if (validUntil === null) {
    return {
      state: 'erected_not_released',
      valid_until: null,
      status: 'erected_not_released',
      traffic_light: 'red',
    };
  }
  if (input.today > validUntil) {
    return { state: 'released', valid_until: validUntil, status: 'overdue', traffic_light: 'overdue' };
  }
  const hasOpenYellowDefect = input.defects.some(
    (defect) => defect.color === 'yellow' && defect.status === 'open',
  );
  return {
    state: 'released',
    valid_until: validUntil,
    status: 'released',
    traffic_light: hasOpenYellowDefect ? 'yellow' : 'green',
  };
}

export function deriveSiteTrafficLight(scaffoldLights: TrafficLight[]): TrafficLight {
  return TRAFFIC_LIGHTS.find((light) => scaffoldLights.includes(light)) ?? 'grey';
}
