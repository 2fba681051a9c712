import type { ClaimGateway } from '~/outbox/ClaimGateway';
import { OutboxError } from '~/outbox/OutboxError';
import type { AppServices } from '~/services/AppServices';
import { type ClaimDocument, toApiError } from '~/store/api';
import { api, UNCACHED, UNTRACKED } from '~/store/api/api';
import { buildAuthorizationHeaders } from '~/store/api/sendRequest';
import { sendUpload } from '~/store/api/sendUpload';
import type { AppDispatch } from '~/store/createStore';

import type { AuthorizedClient } from './AuthorizedClient';

const { applyClaimAction, createClaim, deleteClaim, deleteDocument, getClaim, updateClaim } =
  api.endpoints;

/** JSON without the requested id comes from a portal or a proxy, and confirms nothing. */
function checkResponseId<Data extends { id: string }>(data: Data, expectedId: string): Data {
  if (data?.id !== expectedId) throw new OutboxError({ code: 'network_error' });
  return data;
}

export function createClaimGateway(
  client: AuthorizedClient,
  { apiUrl, fileUploader }: AppServices,
  dispatch: AppDispatch,
): ClaimGateway {
  type StartRequest<Data> = () => { unwrap: () => Promise<Data> };

  async function unwrapRequest<Data>(startRequest: StartRequest<Data>): Promise<Data> {
    // The store sends as whoever is signed in, who is another user once this client is closed.
    if (client.isClosed) throw new OutboxError({ code: 'invalid_token' });
    try {
      return await startRequest().unwrap();
    } catch (error) {
      throw new OutboxError(toApiError(error));
    }
  }

  async function requestClaim<Data extends { id: string }>(
    claimId: string,
    startRequest: StartRequest<Data>,
  ): Promise<Data> {
    return checkResponseId(await unwrapRequest(startRequest), claimId);
  }

  return {
    getClaim: (claimId) =>
      requestClaim(claimId, () => dispatch(getClaim.initiate({ claimId }, UNCACHED))),

    createClaim(claimId, fields) {
      const request = { createClaimRequest: { ...fields, id: claimId } };
      return requestClaim(claimId, () => dispatch(createClaim.initiate(request, UNTRACKED)));
    },

    updateClaim(claimId, version, fields) {
      const request = { claimId, updateClaimRequest: { ...fields, version } };
      return requestClaim(claimId, () => dispatch(updateClaim.initiate(request, UNTRACKED)));
    },

    submitClaim(claimId, version) {
      const request = { claimId, claimActionRequest: { action: 'submit' as const, version } };
      return requestClaim(claimId, () => dispatch(applyClaimAction.initiate(request, UNTRACKED)));
    },

    deleteClaim: (claimId, version) =>
      unwrapRequest(() => dispatch(deleteClaim.initiate({ claimId, version }, UNTRACKED))),

    deleteDocument: (documentId) =>
      unwrapRequest(() => dispatch(deleteDocument.initiate({ documentId }, UNTRACKED))),

    async uploadDocument(claimId, { id, kind, mime, path }, options) {
      const { data, error } = await client.runRequest((accessToken) =>
        sendUpload<ClaimDocument>(fileUploader, {
          ...options,
          url: `${apiUrl}/claims/${claimId}/documents`,
          headers: buildAuthorizationHeaders(accessToken),
          fields: { id, kind },
          mime,
          path,
        }),
      );
      if (error) throw new OutboxError(error);
      checkResponseId(data, id);
    },
  };
}
