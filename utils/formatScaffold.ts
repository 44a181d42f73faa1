import type { TFunction } from 'i18next';

import type { DisplayStatus, ScaffoldFields } from '@/domain/overview';
import { convertToKilogramsPerSquareMetre, getPermittedLoad } from '@/domain/scaffoldClasses';
import type { Configuration } from '@/types/records';

import { formatDecimal, joinDetails } from './formatText';

export function formatKilonewtons(t: TFunction, loadKnM2: number): string {
  return `${formatDecimal(t, loadKnM2)} kN/m²`;
}

export function formatKilograms(loadKnM2: number): string {
  return `${convertToKilogramsPerSquareMetre(loadKnM2)} kg/m²`;
}

/** Returns "Load class 3 · 200 kg/m² · W06". */
export function formatConfiguration(t: TFunction, configuration: Configuration): string {
  const { scaffold_class, width_class } = configuration;
  const load = formatKilograms(getPermittedLoad(configuration));
  return joinDetails(`${t('terms.loadClass')} ${scaffold_class}`, load, width_class);
}

/** Returns "Façade scaffold · courtyard", or an empty text when the scaffold has neither type nor location. */
export function formatScaffoldPlacement(
  t: TFunction,
  { scaffold_type, location_text }: ScaffoldFields,
): string {
  return joinDetails(scaffold_type && t(`terms.scaffoldType.${scaffold_type}`), location_text);
}

export function formatStatus(t: TFunction, status: DisplayStatus): string {
  if (status === 'loading') return t('common.loading');
  return status === 'archived' ? t('scaffolds.card.archived') : t(`terms.status.${status}`);
}
