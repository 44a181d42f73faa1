import type { ContractOptions } from './fixtures';

const SERVER_KINDS: ContractOptions['serverKind'][] = ['in-memory', 'go', 'go-two-instances'];

export const contractProjects = SERVER_KINDS.map((serverKind) => ({
  name: `contract-${serverKind}`,
  testDir: __dirname,
  testIgnore: serverKind === 'go-two-instances' ? [] : 'instances.spec.ts',
  use: { serverKind },
}));
