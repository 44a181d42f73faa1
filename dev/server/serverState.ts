import type { Defect, Inspection, Invitation, Profile, Scaffold, ScaffoldEvent, Site } from '@/types/records';

import { createRandomUuid } from './randomValues';

export const DAY_MS = 24 * 60 * 60 * 1000;

export interface Account {
  profile: Profile;
  password: string | null;
}

export interface Session {
  token: string;
  account: Account;
  createdAtMs: number;
  expiresAtMs: number;
  isFromSignInCode: boolean;
}

export interface PendingInvitation {
  invitation: Invitation;
  siteId: string;
  inviterId: string;
  code: string;
}

export interface Mail {
  to: string;
  kind: 'sign_in' | 'invitation';
  code: string;
}

export interface Versioned<Row> {
  row: Row;
  siteId: string;
  /** The version of the site at the row's last write. */
  version: number;
}

export interface ServerState {
  epoch: string;
  accountsByEmail: Map<string, Account>;
  deletedAccountIds: Set<string>;
  sessionsByToken: Map<string, Session>;
  signInCodes: Map<string, { email: string; expiresAtMs: number }>;
  invitations: Map<string, PendingInvitation>;
  /** Maps a `client_id` to the author, route and body that used it. */
  pushFingerprints: Map<string, string>;
  siteVersions: Map<string, number>;
  sites: Map<string, Versioned<Site>>;
  scaffolds: Map<string, Versioned<Scaffold>>;
  inspections: Map<string, Versioned<Inspection>>;
  defects: Map<string, Versioned<Defect>>;
  events: Map<string, Versioned<ScaffoldEvent>>;
  photoAuthorIds: Map<string, string>;
  photoFilesByKey: Map<string, { siteId: string; bytes: Uint8Array }>;
  /** The users whose live connections receive "pull" once the current request is answered. */
  changedUserIds: Set<string>;
  sendMail(mail: Mail): void;
}

export function createServerState(sendMail: (mail: Mail) => void): ServerState {
  return {
    epoch: createRandomUuid(),
    accountsByEmail: new Map(),
    deletedAccountIds: new Set(),
    sessionsByToken: new Map(),
    signInCodes: new Map(),
    invitations: new Map(),
    pushFingerprints: new Map(),
    siteVersions: new Map(),
    sites: new Map(),
    scaffolds: new Map(),
    inspections: new Map(),
    defects: new Map(),
    events: new Map(),
    photoAuthorIds: new Map(),
    photoFilesByKey: new Map(),
    changedUserIds: new Set(),
    sendMail,
  };
}

export function deleteMatchingEntries<Value>(
  map: Map<string, Value>,
  predicate: (value: Value) => boolean,
): void {
  for (const [key, value] of map) {
    if (predicate(value)) map.delete(key);
  }
}
