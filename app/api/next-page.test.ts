import { InfiniteQueryObserver, QueryClient } from '@tanstack/query-core';
import { expect, test } from 'vitest';
import { addNextPage } from './next-page';

/** An endless list whose pages are their own numbers, with the first one loaded. */
async function openList() {
  const server = { asked: [] as number[], isReachable: true };
  const list = new InfiniteQueryObserver(new QueryClient(), {
    queryKey: ['messages'],
    queryFn({ pageParam }) {
      server.asked.push(pageParam);
      return server.isReachable ? Promise.resolve(pageParam) : Promise.reject(new Error('No signal'));
    },
    initialPageParam: 1,
    getNextPageParam: (page: number) => page + 1,
    retry: false,
  });
  await list.refetch();
  const { fetchNextPage } = list.getCurrentResult();
  return { server, list, fetchNextPage, pages: () => list.getCurrentResult().data?.pages };
}

test('the end of a list that is reached during a refetch still brings the next page', async () => {
  const { server, list, fetchNextPage, pages } = await openList();
  await Promise.all([list.refetch(), addNextPage(fetchNextPage, 1)]);
  expect(pages()).toEqual([1, 2]);
  expect(server.asked).toEqual([1, 1, 2]);
});

test('an end that is reported twice brings one page', async () => {
  const { list, fetchNextPage, pages } = await openList();
  await Promise.all([list.refetch(), addNextPage(fetchNextPage, 1), addNextPage(fetchNextPage, 1)]);
  expect(pages()).toEqual([1, 2]);
});

test('with no signal the page is asked for once, and the list keeps what it has', async () => {
  const { server, fetchNextPage, pages } = await openList();
  server.isReachable = false;
  await addNextPage(fetchNextPage, 1);
  expect(pages()).toEqual([1]);
  expect(server.asked).toEqual([1, 2]);
});
