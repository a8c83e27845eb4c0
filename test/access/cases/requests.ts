import {
  changeRequestStatusContract,
  commentOnRequestContract,
  createRequestContract,
  fileRequestContract,
  rateRequestContract,
} from '@/domain/operations/requests';
import { REQUEST_EVENTS, REQUESTS } from '@/domain/request';
import { createPhotoCase } from '@/test/access/commonCases';
import { type AccessCases, type CollectionCase, MEMBERS } from '@/test/access/types';
import { buildRequest, buildRequestEvent, REQUEST_CONTENT } from '@/test/factories/requests';

function createRequest({ server, apartment, users }, fields = {}) {
  return server.database.putRecord(REQUESTS, buildRequest(apartment, users.approved, fields));
}

async function createActionInput(fixture, input, requestFields = {}) {
  return { requestId: (await createRequest(fixture, requestFields)).id, ...input };
}

const requestCase: CollectionCase = {
  collection: REQUESTS,
  readers: ['approved', 'staff'],
  createRecord: (fixture) => createRequest(fixture),
  listFields: ['complexId', 'apartmentId', 'userId'],
};

export const cases: AccessCases = {
  collections: [
    requestCase,
    createPhotoCase(requestCase),
    {
      collection: REQUEST_EVENTS,
      readers: ['approved', 'staff'],
      createRecord: async (fixture) =>
        fixture.server.database.putRecord(
          REQUEST_EVENTS,
          buildRequestEvent(await createRequest(fixture)),
        ),
      listFields: ['requestId'],
    },
  ],
  operations: [
    {
      contract: createRequestContract,
      callers: MEMBERS,
      createInput: ({ apartment }) => ({
        ...REQUEST_CONTENT,
        apartmentId: apartment.id,
        photoUrls: [],
      }),
    },
    {
      contract: fileRequestContract,
      callers: ['staff'],
      createInput: ({ complex, apartment, users }) => ({
        ...REQUEST_CONTENT,
        complexId: complex.id,
        apartmentId: apartment.id,
        userId: users.approved.id,
        contactName: 'Anna',
        contactPhone: '+79161234567',
      }),
    },
    {
      description: 'as the assignee',
      contract: changeRequestStatusContract,
      callers: ['staff'],
      createInput: (fixture) =>
        createActionInput(fixture, {
          party: 'assignee',
          fromStatus: 'new',
          toStatus: 'rejected',
          reason: 'Duplicate',
        }),
    },
    {
      description: 'as the author',
      contract: changeRequestStatusContract,
      callers: ['approved'],
      createInput: (fixture) =>
        createActionInput(fixture, {
          party: 'author',
          fromStatus: 'new',
          toStatus: 'cancelled',
          reason: null,
        }),
    },
    {
      description: 'as the assignee',
      contract: commentOnRequestContract,
      callers: ['staff'],
      createInput: (fixture) =>
        createActionInput(fixture, { party: 'assignee', text: 'On our way' }),
    },
    {
      description: 'as the author',
      contract: commentOnRequestContract,
      callers: ['approved'],
      createInput: (fixture) => createActionInput(fixture, { party: 'author', text: 'Thank you' }),
    },
    {
      contract: rateRequestContract,
      callers: ['approved'],
      createInput: (fixture) => createActionInput(fixture, { rating: 5 }, { status: 'done' }),
    },
  ],
};
