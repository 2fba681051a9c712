import type { UnknownAction } from '@reduxjs/toolkit';

import { Outbox } from '~/outbox/Outbox';
import type { AppServices } from '~/services/AppServices';
import type { Claim, ClaimFilters } from '~/store/api';
import { api } from '~/store/api/api';
import type { AppDispatch, AppStore } from '~/store/createStore';
import { claimSummarySchema } from '~/store/readCacheSchema';
import { draftRecordsChanged, sendProgressChanged } from '~/store/slices/draftsSlice';
import { claimDeleted, claimSubmitted } from '~/store/slices/readCacheSlice';
import { upsertClaimSummary } from '~/store/upsertClaimSummary';

import type { AuthorizedClient } from './AuthorizedClient';
import { createClaimGateway } from './createClaimGateway';

function removeFromClaimList(claimId: string, filters: ClaimFilters, dispatch: AppDispatch): void {
  dispatch(
    api.util.updateQueryData('listClaimPages', filters, ({ pages }) => {
      for (const page of pages) page.items = page.items.filter(({ id }) => id !== claimId);
    }),
  );
}

/** Runs before the draft is removed, so that the claim is never absent from a screen. */
function cacheSubmittedClaim(claim: Claim, dispatch: AppDispatch): void {
  const arg = { claimId: claim.id };
  dispatch(api.util.upsertQueryEntries([{ endpointName: 'getClaim', arg, value: claim }]));

  const summary = claimSummarySchema.safeParse(claim).data;
  if (!summary) return;
  dispatch(claimSubmitted(summary));
  removeFromClaimList(claim.id, {}, dispatch);
  dispatch(
    api.util.updateQueryData('listClaimPages', {}, ({ pages: [firstPage] }) => {
      if (firstPage) firstPage.items = upsertClaimSummary(firstPage.items, summary);
    }),
  );
}

function evictDeletedClaim(claimId: string, { dispatch, getState }: AppStore): void {
  dispatch(claimDeleted(claimId));
  for (const filters of api.util.selectCachedArgsForQuery(getState(), 'listClaimPages')) {
    removeFromClaimList(claimId, filters, dispatch);
  }
  dispatch(api.util.invalidateTags(['ClaimList']));
}

/** Connects one user's outbox to the server and to the store. */
export function createOutbox(
  userId: string,
  client: AuthorizedClient,
  services: AppServices,
  store: AppStore,
): Outbox {
  const { dispatch } = store;

  function publishAction(action: UnknownAction): void {
    if (!client.isClosed) dispatch(action);
  }

  return new Outbox({
    userId,
    services,
    gateway: createClaimGateway(client, services, dispatch),
    onRecordsChange: (records) => publishAction(draftRecordsChanged(records)),
    onProgressChange: (claimId, progress) =>
      publishAction(sendProgressChanged({ claimId, progress })),
    onClaimSubmitted: (claim) => cacheSubmittedClaim(claim, dispatch),
    onClaimDeleted: (claimId) => evictDeletedClaim(claimId, store),
  });
}
