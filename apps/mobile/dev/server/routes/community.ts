import type { Schemas } from '@/api';

import { CATALOG } from '../fixtures/catalog';
import { createEntry, findCatalogMatch, type ServerEntry } from '../fixtures/entries';
import {
  createPage,
  createResponse,
  HttpError,
  NO_CONTENT,
  requireFound,
  type Routes,
  type ServerRequest,
  type ServerResponse,
} from '../routing';

type ContentRequest = ServerRequest<Schemas['EntryContentRequest']>;
type DecisionRequest = ServerRequest<Schemas['ApprovalRequest'] & { reason?: string }>;

function findEntry({ state, pathParams }: ServerRequest): ServerEntry {
  return requireFound(state.entries.find((entry) => entry.id === pathParams.id));
}

function saveContent(entry: ServerEntry, { body }: ContentRequest): ServerEntry {
  return Object.assign(entry, body, {
    catalogMatch: findCatalogMatch(body.plantName),
    status: 'pending',
    rejectReason: null,
    revision: entry.revision + 1,
  });
}

function decideEntry(request: DecisionRequest, status: ServerEntry['status']): ServerResponse {
  const entry = findEntry(request);
  const { revision, reason = null } = request.body;
  if (revision !== entry.revision) throw new HttpError(409, 'conflict');
  Object.assign(entry, { status, rejectReason: reason, revision: revision + 1 });
  return createResponse<Schemas['Entry']>(entry);
}

export const communityRoutes: Routes = {
  'GET /community': ({ state, account, query }) => {
    const entries = state.entries.filter(
      (entry) =>
        entry.status === 'approved' &&
        entry.type === (query.type ?? entry.type) &&
        entry.language === (query.language ?? entry.language) &&
        entry.title.toLowerCase().includes(query.search?.toLowerCase() ?? '') &&
        !account.hiddenAuthors.some((author) => author.id === entry.author?.id),
    );
    return createPage(entries, query.cursor);
  },

  'POST /community': (request: ContentRequest) => {
    const { state, account, headers } = request;
    const { id, displayName, planState } = account.profile;
    if (planState.plan === 'trial') throw new HttpError(402, 'paid_plan_required', { planState });
    const idempotencyKey = headers['idempotency-key'];
    let entry = state.entries.find((candidate) => candidate.idempotencyKey === idempotencyKey);
    if (!entry) {
      entry = createEntry({ idempotencyKey, author: { id, displayName } });
      state.entries.unshift(entry);
    }
    return createResponse<Schemas['Entry']>(saveContent(entry, request), 201);
  },

  'GET /community/mine': ({ state, account, query }) =>
    createPage(
      state.entries.filter((entry) => entry.author?.id === account.profile.id),
      query.cursor,
    ),

  'GET /community/{id}': (request) => {
    const entry = findEntry(request);
    return createResponse<Schemas['EntryDetail']>({
      ...entry,
      catalogWarnings:
        CATALOG.plants.find((plant) => plant.plantId === entry.catalogMatch?.plantId) ?? null,
      isReported: entry.reporterIds.includes(request.account.profile.id),
    });
  },

  'PUT /community/{id}': (request: ContentRequest) =>
    createResponse<Schemas['Entry']>(saveContent(findEntry(request), request)),

  'DELETE /community/{id}': (request) => {
    const { entries } = request.state;
    entries.splice(entries.indexOf(findEntry(request)), 1);
    return NO_CONTENT;
  },

  'POST /community/{id}/report': (request: ServerRequest<Schemas['ReportRequest']>) => {
    const entry = findEntry(request);
    entry.reporterIds.push(request.account.profile.id);
    entry.reportCount = entry.reports.push(request.body);
    return NO_CONTENT;
  },

  'POST /community/{id}/hide-author': (request) => {
    request.account.hiddenAuthors.push(requireFound(findEntry(request).author ?? undefined));
    return NO_CONTENT;
  },

  'GET /community/hidden-authors': ({ account, query }) =>
    createPage<Schemas['HiddenAuthor']>(
      account.hiddenAuthors.map((author) => ({ author })),
      query.cursor,
    ),

  'DELETE /community/hidden-authors/{id}': ({ account, pathParams }) => {
    account.hiddenAuthors = account.hiddenAuthors.filter((author) => author.id !== pathParams.id);
    return NO_CONTENT;
  },

  'GET /moderation': ({ state, query }) =>
    createPage(state.entries.filter((entry) => entry.status === 'pending').reverse(), query.cursor),

  'POST /moderation/{id}/approve': (request: DecisionRequest) => decideEntry(request, 'approved'),
  'POST /moderation/{id}/reject': (request: DecisionRequest) => decideEntry(request, 'rejected'),
  'POST /moderation/{id}/remove': (request: DecisionRequest) => decideEntry(request, 'removed'),
};
