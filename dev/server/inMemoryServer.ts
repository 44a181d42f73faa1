import { utf8ToBytes } from '@noble/hashes/utils';
import axios, { AxiosError, AxiosHeaders, type InternalAxiosRequestConfig } from 'axios';

import type { Clock, ServerConnection } from '@/services/device/types';

import { HttpError, requireFound } from './httpError';
import { LiveHub } from './liveHub';
import { findOperation, type OperationId } from './operations';
import { requireSession, type Handlers, type RequestContext } from './requestContext';
import { authHandlers } from './routes/auth';
import { defectHandlers } from './routes/defects';
import { eventHandlers } from './routes/events';
import { inspectionHandlers } from './routes/inspections';
import { invitationHandlers } from './routes/invitations';
import { memberHandlers } from './routes/members';
import { pageHandlers } from './routes/pages';
import { photoHandlers } from './routes/photos';
import { profileHandlers } from './routes/profile';
import { scaffoldHandlers } from './routes/scaffolds';
import { siteHandlers } from './routes/sites';
import { syncHandlers } from './routes/sync';
import { createServerState, type Mail, type ServerState } from './serverState';
import { renewSession, revokeSessions } from './sessions';

const MAX_JSON_BYTES = 256 * 1024;
const CONTENT_TYPES: Partial<Record<OperationId, string>> = {
  getSignInPage: 'text/html',
  getInvitationPage: 'text/html',
  getPhoto: 'image/jpeg',
};

const publicHandlers = { ...pageHandlers, ...authHandlers };
const handlers: Handlers<OperationId> = {
  ...publicHandlers,
  ...profileHandlers,
  ...siteHandlers,
  ...memberHandlers,
  ...invitationHandlers,
  ...scaffoldHandlers,
  ...inspectionHandlers,
  ...defectHandlers,
  ...eventHandlers,
  ...photoHandlers,
  ...syncHandlers,
};

interface HttpReply {
  status: number;
  body?: unknown;
  contentType?: string;
}

export interface InMemoryServerOptions {
  clock: Clock;
  onMail?(mail: Mail): void;
}

export interface InMemoryServer extends ServerConnection {
  /** Oldest first. */
  mails: readonly Mail[];
  /** Resolves to the code in the latest mail to `email`. */
  readMailedCode(email: string): Promise<string>;
  /** Does what the account's own phones can see of the deletion job. Its sites and records stay unchanged. */
  deleteAccount(email: string): void;
}

function decodeBody(data: unknown): unknown {
  if (data instanceof FormData) {
    const fields: Record<string, unknown> = {};
    data.forEach((value, name) => (fields[name] = value));
    return fields;
  }
  if (typeof data !== 'string') return undefined;
  if (utf8ToBytes(data).length > MAX_JSON_BYTES) {
    throw new HttpError(413, 'payload_too_large', `the body exceeds ${MAX_JSON_BYTES} bytes`);
  }
  try {
    return JSON.parse(data);
  } catch (error) {
    throw new HttpError(400, 'malformed_request', `the body is not JSON: ${String(error)}`);
  }
}

function readTimeHeader(config: InternalAxiosRequestConfig, name: string, defaultTime: Date): Date {
  const value = config.headers.get(name);
  return typeof value === 'string' ? new Date(value) : defaultTime;
}

async function handleRequest(
  state: ServerState,
  clock: Clock,
  config: InternalAxiosRequestConfig,
): Promise<HttpReply> {
  const url = new URL(axios.getUri(config));
  const { operationId, pathParameters } = requireFound(
    findOperation(config.method ?? 'get', url.pathname),
    'route',
  );
  const now = readTimeHeader(config, 'X-Simulated-Time', clock.now());
  const token = String(config.headers.get('Authorization')).replace(/^Bearer /, '');
  const request: RequestContext = {
    state,
    now,
    deviceTime: readTimeHeader(config, 'X-Device-Time', now),
    session: renewSession(state, token, now),
    url,
    path: pathParameters as RequestContext['path'],
    body: undefined,
  };
  if (!(operationId in publicHandlers)) requireSession(request);
  const handler = handlers[operationId] as (request: RequestContext) => HttpReply | Promise<HttpReply>;
  const reply = await handler({ ...request, body: decodeBody(config.data) });
  return { ...reply, contentType: CONTENT_TYPES[operationId] };
}

function toErrorReply(error: unknown): HttpReply {
  if (error instanceof HttpError) return { status: error.status, body: error.toBody() };
  throw error;
}

/** A stand-in for the Go server. It has no rate limits and no jobs, and it mails only codes. */
export function createInMemoryServer({ clock, onMail }: InMemoryServerOptions): InMemoryServer {
  const mails: Mail[] = [];
  const state = createServerState((mail) => {
    mails.push(mail);
    onMail?.(mail);
  });
  const liveHub = new LiveHub(state, clock);

  return {
    url: 'https://in-memory.invalid',
    mails,
    openSocket: (_url, socketHandlers) => liveHub.openSocket(socketHandlers),

    async httpAdapter(config) {
      const { status, body, contentType } = await handleRequest(state, clock, config).catch(toErrorReply);
      liveHub.announceChanges();
      const response = {
        status,
        statusText: '',
        config,
        headers: new AxiosHeaders({ 'content-type': contentType ?? 'application/json' }),
        // Serialising keeps callers from sharing objects with the server's state.
        data: contentType ? body : (JSON.stringify(body) ?? ''),
      };
      if (!config.validateStatus || config.validateStatus(status)) return response;
      const message = `Request failed with status code ${status}`;
      throw new AxiosError(message, AxiosError.ERR_BAD_REQUEST, config, undefined, response);
    },

    deleteAccount(email) {
      const account = requireFound(state.accountsByEmail.get(email), `account ${email}`);
      revokeSessions(state, account);
      state.accountsByEmail.delete(email);
      state.deletedAccountIds.add(account.profile.id);
    },

    async readMailedCode(email) {
      const mail = mails.findLast((candidate) => candidate.to === email.trim().toLowerCase());
      if (!mail) throw new Error(`no mail was sent to ${email}`);
      return mail.code;
    },
  };
}
