import type { operations } from '@/types/api.generated';

/** The live connection is a WebSocket, so it has no HTTP handler. */
export type OperationId = Exclude<keyof operations, 'openLiveConnection'>;

type Content<Message> = Message extends { content: infer MediaTypes }
  ? keyof MediaTypes extends 'image/jpeg'
    ? ArrayBuffer
    : keyof MediaTypes extends 'multipart/form-data'
      ? FormData
      : MediaTypes[keyof MediaTypes]
  : undefined;

type Responses<Id extends OperationId> = Omit<operations[Id]['responses'], 'default'>;

export type SuccessStatus<Id extends OperationId> = keyof Responses<Id>;
export type ResponseBody<Id extends OperationId> = Content<Responses<Id>[SuccessStatus<Id>]>;
export type RequestBody<Id extends OperationId> = Content<operations[Id]['requestBody']>;
export type PathParameters<Id extends OperationId> = operations[Id]['parameters']['path'];
export type QueryParameters<Id extends OperationId> = operations[Id]['parameters']['query'];

export const OPERATION_ROUTES: Record<OperationId, { method: string; path: string }> = {
  getHealth: { method: 'get', path: '/healthz' },
  getReadiness: { method: 'get', path: '/readyz' },
  register: { method: 'post', path: '/auth/register' },
  login: { method: 'post', path: '/auth/login' },
  requestSignInCode: { method: 'post', path: '/auth/magic' },
  verifySignInCode: { method: 'post', path: '/auth/verify' },
  logout: { method: 'post', path: '/auth/logout' },
  getSignInPage: { method: 'get', path: '/links/sign-in' },
  getInvitationPage: { method: 'get', path: '/links/invitation' },
  getProfile: { method: 'get', path: '/profile' },
  editProfile: { method: 'patch', path: '/profile' },
  changePassword: { method: 'put', path: '/profile/password' },
  verifyEmail: { method: 'post', path: '/profile/email-verification' },
  requestDeletion: { method: 'post', path: '/deletion-requests' },
  withdrawDeletion: { method: 'delete', path: '/deletion-requests' },
  getAccountStatus: { method: 'get', path: '/accounts/{account_id}/status' },
  createSite: { method: 'post', path: '/sites' },
  editSite: { method: 'patch', path: '/sites/{site_id}' },
  transferOwnership: { method: 'put', path: '/sites/{site_id}/owner' },
  inviteMember: { method: 'post', path: '/sites/{site_id}/members' },
  changeMemberRole: { method: 'patch', path: '/sites/{site_id}/members/{user_id}' },
  removeMember: { method: 'delete', path: '/sites/{site_id}/members/{user_id}' },
  listInvitations: { method: 'get', path: '/sites/{site_id}/invitations' },
  revokeInvitation: { method: 'delete', path: '/sites/{site_id}/invitations/{invitation_id}' },
  resendInvitation: { method: 'post', path: '/sites/{site_id}/invitations/{invitation_id}/resend' },
  acceptInvitation: { method: 'post', path: '/invitations/accept' },
  createScaffold: { method: 'post', path: '/scaffolds' },
  editScaffold: { method: 'patch', path: '/scaffolds/{scaffold_id}' },
  dismantleScaffold: { method: 'post', path: '/scaffolds/{scaffold_id}/dismantling' },
  createInspection: { method: 'post', path: '/inspections' },
  createDefect: { method: 'post', path: '/defects' },
  closeDefect: { method: 'post', path: '/defects/{defect_id}/closing' },
  reportEvent: { method: 'post', path: '/events' },
  uploadPhoto: { method: 'post', path: '/photos' },
  getPhoto: { method: 'get', path: '/photos/{object_key}' },
  pullChanges: { method: 'get', path: '/sync' },
};

export const OPERATION_IDS = Object.keys(OPERATION_ROUTES) as OperationId[];

const PATH_PATTERNS = OPERATION_IDS.map((operationId) => {
  const { method, path } = OPERATION_ROUTES[operationId];
  return {
    operationId,
    method,
    parameterNames: Array.from(path.matchAll(/\{(\w+)\}/g), (match) => String(match[1])),
    pattern: new RegExp(`^${path.replace(/\{\w+\}/g, '([^/]+)')}$`),
  };
});

export function findOperation(
  method: string,
  pathname: string,
): { operationId: OperationId; pathParameters: Record<string, string> } | undefined {
  const route = PATH_PATTERNS.find((entry) => entry.method === method && entry.pattern.test(pathname));
  if (!route) return undefined;
  const values = route.pattern.exec(pathname)?.slice(1) ?? [];
  const entries = values.map((value, index) => [route.parameterNames[index], decodeURIComponent(value)]);
  return { operationId: route.operationId, pathParameters: Object.fromEntries(entries) };
}
