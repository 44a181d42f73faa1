import type { Role, Schemas } from '@/types/records';

export type TestLogin = Schemas['RegisterRequest'];

const SHARED_FIELDS = { password: 'standfest-demo', company: 'Weber Bau GmbH', language: 'en' } as const;

export const testLogins: Record<Role, TestLogin> = {
  qualified_person: {
    ...SHARED_FIELDS,
    role: 'qualified_person',
    name: 'Jana Krüger',
    email: 'jana@weber-bau.example',
  },
  site_manager: {
    ...SHARED_FIELDS,
    role: 'site_manager',
    name: 'Thomas Weber',
    email: 'thomas@weber-bau.example',
  },
  foreman: { ...SHARED_FIELDS, role: 'foreman', name: 'Murat Aydin', email: 'murat@weber-bau.example' },
};

/** The painter's firm shares some scaffolds, and owes its own daily checks. */
export const samplePeople = {
  ...testLogins,
  painter: {
    ...SHARED_FIELDS,
    role: 'foreman',
    name: 'Sabine Roth',
    company: 'Malerbetrieb Roth',
    email: 'sabine@maler-roth.example',
  },
} satisfies Record<string, TestLogin>;

export type SamplePerson = keyof typeof samplePeople;
