import type { InfiniteData, InfiniteQueryObserverResult } from '@tanstack/query-core';

type FetchNextPage = InfiniteQueryObserverResult<InfiniteData<unknown>>['fetchNextPage'];

/**
 * Adds one page to a list that has `pageCount` of them. During a refetch `fetchNextPage` only joins that, and a
 * list does not report its end a second time, so it is asked again until the page has come.
 */
export async function addNextPage(fetchNextPage: FetchNextPage, pageCount: number): Promise<void> {
  const after = await fetchNextPage({ cancelRefetch: false });
  if (after.isSuccess && after.hasNextPage && after.data.pages.length === pageCount) {
    await addNextPage(fetchNextPage, pageCount);
  }
}
