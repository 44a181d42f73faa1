import type { Configuration, ScaffoldType, WidthClass } from '@/types/records';

/** The load classes of DIN EN 12811-1, with their uniformly distributed load in kN/m². */
const MAX_LOAD_BY_CLASS = new Map([
  [1, 0.75],
  [2, 1.5],
  [3, 2],
  [4, 3],
  [5, 4.5],
  [6, 6],
]);

export const SCAFFOLD_CLASSES = [...MAX_LOAD_BY_CLASS.keys()];

export const WIDTH_CLASSES = [
  'W06',
  'W09',
  'W12',
  'W15',
  'W18',
  'W21',
  'W24',
] as const satisfies WidthClass[];

export const SCAFFOLD_TYPES = [
  'facade',
  'birdcage',
  'suspended',
  'mobile',
  'catch',
  'roof_catch',
  'protection_fan',
  'stair_tower',
  'other',
] as const satisfies ScaffoldType[];

export function getMaxLoad(scaffoldClass: number): number {
  const maxLoad = MAX_LOAD_BY_CLASS.get(scaffoldClass);
  if (maxLoad === undefined) throw new RangeError(`scaffoldClass must be 1 to 6, got ${scaffoldClass}`);
  return maxLoad;
}

/** In kN/m². A scaffold without a load of its own has that of its class. */
export function getPermittedLoad({ scaffold_class, load_kn_m2 }: Configuration): number {
  return load_kn_m2 ?? getMaxLoad(scaffold_class);
}

/** Scaffold tags count 1 kN as 100 kg, which errs on the safe side. */
export function convertToKilogramsPerSquareMetre(loadKnM2: number): number {
  return Math.round(loadKnM2 * 100);
}

/** A width class is named after its least deck width in decimetres. */
export function getMinWidthMetres(widthClass: WidthClass): number {
  return Number(widthClass.slice(1)) / 10;
}
