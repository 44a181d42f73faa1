import { requireValid } from '../httpError';
import type { Handlers, RequestContext } from '../requestContext';

function renderLinkPage({ url }: RequestContext, target: string): { status: 200; body: string } {
  const code = url.searchParams.get('code') ?? '';
  requireValid(code !== '', 'code', 'required');
  const link = `standfest://${target}?code=${encodeURIComponent(code)}`;
  return { status: 200, body: `<!doctype html><title>Standfest</title><a href="${link}">Standfest</a>` };
}

export const pageHandlers: Handlers<'getHealth' | 'getReadiness' | 'getSignInPage' | 'getInvitationPage'> = {
  getHealth: () => ({ status: 200, body: { status: 'ok' } }),
  getReadiness: () => ({ status: 200, body: { status: 'ok' } }),
  getSignInPage: (request) => renderLinkPage(request, 'sign-in'),
  getInvitationPage: (request) => renderLinkPage(request, 'invitation'),
};
