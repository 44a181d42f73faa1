import type { DisplayStatus } from '@/domain/overview';
import type { TrafficLight } from '@/domain/scaffoldStatus';
import type { IconName } from '@/types/icon';
import type { AnswerValue, DefectColor, EventKind, InspectionResult } from '@/types/records';

import type { Tone } from './theme';

export interface Appearance {
  tone: Tone;
  icon: IconName;
}

export const TRAFFIC_LIGHT_APPEARANCE: Record<TrafficLight, Appearance> = {
  red: { tone: 'red', icon: 'hand-left' },
  overdue: { tone: 'overdue', icon: 'time' },
  yellow: { tone: 'yellow', icon: 'warning' },
  green: { tone: 'green', icon: 'checkmark' },
  grey: { tone: 'grey', icon: 'remove' },
};

export const STATUS_APPEARANCE: Record<DisplayStatus, Appearance> = {
  released: TRAFFIC_LIGHT_APPEARANCE.green,
  blocked: TRAFFIC_LIGHT_APPEARANCE.red,
  erected_not_released: TRAFFIC_LIGHT_APPEARANCE.red,
  overdue: TRAFFIC_LIGHT_APPEARANCE.overdue,
  dismantled: TRAFFIC_LIGHT_APPEARANCE.grey,
  archived: { tone: 'grey', icon: 'archive' },
  loading: { tone: 'grey', icon: 'cloud-download-outline' },
};

export const MISSING_SITE_APPEARANCE: Appearance = { tone: 'grey', icon: 'help' };

export const DEFECT_APPEARANCE: Record<DefectColor, Appearance> = {
  green: { tone: 'green', icon: 'information' },
  yellow: TRAFFIC_LIGHT_APPEARANCE.yellow,
  red: TRAFFIC_LIGHT_APPEARANCE.red,
};

export const RESULT_APPEARANCE: Record<InspectionResult, Appearance> = {
  ok: TRAFFIC_LIGHT_APPEARANCE.green,
  defects: TRAFFIC_LIGHT_APPEARANCE.yellow,
  released: { tone: 'green', icon: 'ribbon' },
  conditional: { tone: 'green', icon: 'ribbon' },
  not_released: TRAFFIC_LIGHT_APPEARANCE.red,
};

export const EVENT_APPEARANCE: Record<EventKind, Appearance> = {
  storm: { tone: 'red', icon: 'thunderstorm' },
  accident: { tone: 'red', icon: 'medkit' },
  modification: { tone: 'red', icon: 'construct' },
  extended_idle_period: { tone: 'red', icon: 'hourglass' },
  manual_block: TRAFFIC_LIGHT_APPEARANCE.red,
  unused_today: { tone: 'grey', icon: 'pause' },
};

export const UNSENT_APPEARANCE: Record<'pending' | 'failed', Appearance> = {
  pending: { tone: 'accent', icon: 'cloud-upload-outline' },
  failed: { tone: 'red', icon: 'alert-circle' },
};

export const ANSWER_APPEARANCE: Record<AnswerValue, Appearance> = {
  yes: TRAFFIC_LIGHT_APPEARANCE.green,
  no: { tone: 'red', icon: 'close' },
  na: TRAFFIC_LIGHT_APPEARANCE.grey,
};
