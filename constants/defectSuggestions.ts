import type { defects } from '@/locales/en/defects';

export type Suggestion = keyof typeof defects.suggestions;

const TAG: Suggestion[] = ['tagMissing', 'tagIllegible'];
const BASE: Suggestion[] = ['soleBoardMissing', 'baseWashedOut', 'baseJackLoose'];
const TIES: Suggestion[] = ['tieMissing', 'tieLoose', 'braceMissing'];
const DECKS: Suggestion[] = ['deckMissing', 'deckDamaged', 'deckUnsecured'];
const SIDE_PROTECTION: Suggestion[] = ['guardrailMissing', 'toeBoardLoose', 'endOpen'];
const WALL_GAP: Suggestion[] = ['wallGapTooWide', 'innerGuardrailMissing'];
const ACCESS: Suggestion[] = ['ladderUnsecured', 'hatchDefective', 'accessObstructed'];
const DOCUMENTS: Suggestion[] = ['documentMissing', 'deviatesFromPlan'];
const GENERAL: Suggestion[] = ['guardrailMissing', 'deckDamaged', 'tieMissing'];

const SUGGESTIONS_BY_QUESTION = new Map<string | undefined, Suggestion[]>(
  Object.entries<Suggestion[]>({
    tag_posted: [...TAG, 'loadClassTooLow'],
    unaffected_since_inspection: ['alteredWithoutApproval', 'stormDamage', 'impactDamage'],
    base_stable: BASE,
    ties_and_braces_present: TIES,
    decks_intact: DECKS,
    side_protection_present: SIDE_PROTECTION,
    wall_gap_safe: WALL_GAP,
    access_clear: ACCESS,
    load_within_limit: ['overloaded', 'walkwayObstructed'],
    decks_slip_free: ['iceOnDeck', 'rubbleOnDeck'],
    design_verified: DOCUMENTS,
    classes_suit_use: ['loadClassTooLow', 'deckTooNarrow'],
    usage_plan_available: ['documentMissing'],
    components_undamaged: ['componentBent', 'componentCorroded'],
    ground_load_bearing: BASE,
    base_jacks_within_limit: ['baseJackLoose', 'baseJackOverextended'],
    standards_plumb_and_locked: ['standardNotPlumb', 'couplerLoose'],
    bracing_complete: ['braceMissing', 'deviatesFromPlan'],
    girders_braced: ['braceMissing', 'couplerLoose'],
    ties_as_planned: ['tieMissing', 'tieLoose', 'deviatesFromPlan'],
    anchor_capacity_verified: ['documentMissing', 'tieLoose'],
    cladding_secured: ['nettingTorn', 'deviatesFromPlan'],
    decks_complete: DECKS,
    decks_secured: DECKS,
    corners_decked: ['deckMissing', 'deckTooNarrow'],
    planks_adequate: ['deckDamaged', 'boardsTooThin'],
    side_protection_complete: SIDE_PROTECTION,
    wall_gap_protected: WALL_GAP,
    access_points_sufficient: ['accessMissing', 'accessObstructed'],
    stairs_and_ladders_secured: ACCESS,
    catch_deck_dimensions_met: ['deckTooNarrow', 'wallGapTooWide'],
    protective_wall_complete: ['protectiveWallOpen', 'nettingTorn'],
    canopy_complete: ['canopyOpen'],
    mobile_scaffold_secured: ['castorUnlocked', 'ballastMissing'],
    traffic_protected: ['barrierMissing', 'lightingMissing'],
    hazard_clearance_kept: ['clearanceTooSmall'],
    unfinished_areas_closed: ['barrierMissing', 'signMissing'],
    tag_complete: TAG,
  }),
);

/** A site's own question, and a defect outside a check, get the general suggestions. */
export function getDefectSuggestions(questionKey: string | undefined): Suggestion[] {
  return SUGGESTIONS_BY_QUESTION.get(questionKey) ?? GENERAL;
}
