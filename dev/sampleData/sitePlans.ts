import type { ReleasePlan, ScaffoldPlan, SitePlan } from './planTypes';

const FACADE = {
  scaffold_type: 'facade',
  scaffold_class: 3,
  load_kn_m2: 2,
  width_class: 'W06',
  erector: 'Gerüstbau Lindner GmbH',
  erector_address: 'Industriestraße 8, 50389 Wesseling',
  // The Bundesnetzagentur reserves 0221 4710 000 to 999 for fiction.
  erector_phone: '0221 4710 230',
} as const satisfies Partial<ScaffoldPlan['fields']>;

function planWeeklyReleases(...days: number[]): ReleasePlan[] {
  return days.map((day, index) => ({ day, reason: index === 0 ? 'initial' : 'recurring' }));
}

const school: SitePlan = {
  fields: { name: 'Schulstraße Neubau', address: 'Schulstraße 12, Köln', lat: 50.9413, lng: 6.9583 },
  owner: 'qualified_person',
  invitees: ['site_manager', 'foreman', 'painter'],
  scaffolds: [
    {
      fields: { ...FACADE, label: 'North façade', location_text: 'street side' },
      erectedDay: 13,
      releases: planWeeklyReleases(12, 7, 2),
      validForDays: 3,
      defects: [
        {
          day: 0,
          questionKey: 'side_protection_present',
          description: 'Guardrail missing on lift 2',
          color: 'red',
          picture: 'guardrailMissing',
        },
      ],
    },
    {
      fields: {
        ...FACADE,
        label: 'East façade',
        location_text: 'courtyard',
        usage_restrictions: 'Work on one lift at a time',
      },
      erectedDay: 13,
      releases: [
        ...planWeeklyReleases(12, 7),
        { day: 2, reason: 'recurring', conditions: 'No material on lift 4' },
      ],
      validForDays: 3,
      uncheckedDays: [0],
      isSharedWithPainter: true,
      defects: [
        {
          day: 2,
          questionKey: 'side_protection_present',
          description: 'Toe board loose on lift 2',
          color: 'yellow',
          picture: 'toeBoardLoose',
          dueInDays: 2,
        },
      ],
    },
    {
      fields: {
        ...FACADE,
        label: 'Stair tower',
        scaffold_type: 'stair_tower',
        location_text: 'main entrance',
      },
      erectedDay: 15,
      releases: [
        ...planWeeklyReleases(15, 10),
        { day: 6, reason: 'after_repair' },
        { day: 1, reason: 'recurring' },
      ],
      validForDays: 7,
      uncheckedDays: [0],
      defects: [
        {
          day: 6,
          questionKey: 'base_stable',
          description: 'Ground washed out under the outer base plate',
          color: 'red',
          picture: 'baseWashedOut',
          closing: {
            day: 6,
            remark: 'Filled with compacted gravel, double sole board laid',
            picture: 'baseRepaired',
          },
        },
      ],
    },
    {
      fields: {
        ...FACADE,
        label: 'Roof edge',
        scaffold_type: 'roof_catch',
        width_class: 'W09',
        location_text: 'south',
      },
      erectedDay: 9,
      releases: planWeeklyReleases(8, 3),
      validForDays: 4,
      unusedDays: [4],
    },
    {
      fields: {
        ...FACADE,
        label: 'Gym ceiling',
        scaffold_type: 'birdcage',
        scaffold_class: 4,
        load_kn_m2: 3,
        width_class: 'W09',
        location_text: 'sports hall',
      },
      erectedDay: 1,
      releases: [],
    },
  ],
};

const townHall: SitePlan = {
  fields: { name: 'Rathaus Sanierung', address: 'Marktplatz 1, Brühl' },
  owner: 'site_manager',
  invitees: ['qualified_person', 'foreman'],
  scaffolds: [
    {
      fields: { ...FACADE, label: 'West gable', location_text: 'market side' },
      erectedDay: 15,
      releases: planWeeklyReleases(14, 9, 6),
      validForDays: -3,
    },
    {
      fields: {
        ...FACADE,
        label: 'Entrance canopy',
        scaffold_type: 'protection_fan',
        width_class: 'W15',
        location_text: 'over the footpath',
      },
      erectedDay: 15,
      releases: planWeeklyReleases(14),
      validForDays: 12,
      uncheckedDays: [5],
    },
  ],
};

const STORM_DAY = 4;
const STORM_RELEASES: ReleasePlan[] = [
  ...planWeeklyReleases(14, 9),
  { day: STORM_DAY, reason: 'after_event' },
];

function planHouse(label: string, location: string, details: Partial<ScaffoldPlan>): ScaffoldPlan {
  return {
    fields: { ...FACADE, label, location_text: location },
    erectedDay: 15,
    releases: STORM_RELEASES,
    ...details,
  };
}

const housingEstate: SitePlan = {
  fields: { name: 'Wohnpark Am Rhein', address: 'Uferweg 40, Bonn' },
  owner: 'site_manager',
  invitees: ['qualified_person', 'foreman', 'painter'],
  storm: { day: STORM_DAY, note: 'Gusts of 95 km/h overnight' },
  scaffolds: [
    planHouse('House A', 'river side', {
      validForDays: 2,
      isSharedWithPainter: true,
      defects: [
        {
          day: STORM_DAY,
          questionKey: 'ties_and_braces_present',
          description: 'Netting torn loose on lift 3',
          color: 'yellow',
          picture: 'nettingTorn',
          dueInDays: 1,
          closing: { day: STORM_DAY, remark: 'Netting replaced and tied every 20 cm' },
        },
      ],
    }),
    planHouse('House B', 'garden side', { validForDays: 2, uncheckedDays: [0] }),
    planHouse('House C', 'car park side', {
      validForDays: 5,
      defects: [
        {
          day: 1,
          questionKey: 'decks_slip_free',
          description: 'Rubble left on lift 1',
          color: 'green',
          picture: 'rubbleOnDeck',
        },
      ],
    }),
    planHouse('House D', 'north gable', { validForDays: 14, unusedDays: [2] }),
  ],
};

const nursery: SitePlan = {
  fields: { name: 'Kita Lindenhof', address: 'Lindenallee 7, Hürth' },
  owner: 'site_manager',
  invitees: ['qualified_person', 'foreman'],
  scaffolds: [
    {
      fields: { ...FACADE, label: 'Mobile tower', scaffold_type: 'mobile', location_text: 'entrance hall' },
      erectedDay: 15,
      releases: planWeeklyReleases(15, 11),
      dismantledDay: 8,
    },
  ],
};

export const sitePlans = [school, townHall, housingEstate, nursery];
