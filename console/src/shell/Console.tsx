import type { ReactElement } from 'react';
import { createBrowserRouter, Navigate } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { useSession } from '../api/account';
import { Loading } from '../kit/QueryState';
import { BrokenPage, UnknownPage } from './DeadEnds';
import { PAGE_GROUPS } from './pages';
import { Root } from './Root';
import { useTheme } from './theme';

// With `lazy: { Component }`, the router drops a failure to load and draws nothing.
const pageRoutes = Object.values(PAGE_GROUPS)
  .flat()
  .map(({ path, load }) => ({ path, lazy: async () => ({ Component: await load() }) }));

const router = createBrowserRouter(
  [
    {
      Component: Root,
      ErrorBoundary: BrokenPage,
      children: [
        // A page that fails or is still loading leaves the sidebar standing.
        {
          ErrorBoundary: BrokenPage,
          HydrateFallback: Loading,
          children: [
            ...pageRoutes,
            { path: '/', element: <Navigate to="/board" replace /> },
            { path: '*', Component: UnknownPage },
          ],
        },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL.replace(/\/$/, '') },
);

export function Console(): ReactElement {
  useTheme(useSession().data?.workspace.primaryColor);
  return <RouterProvider router={router} />;
}
