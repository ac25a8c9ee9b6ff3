import { cloudOfflineOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { useLiveUpdates } from '../api/live';
import { Notice } from '../kit/Notice';
import { Sidebar } from './Sidebar';
import { TopBar } from './TopBar';

export function Shell(): ReactElement {
  const { isLost } = useLiveUpdates();
  return (
    <div className="flex min-h-dvh max-md:flex-col">
      <a href="#page" className="link fixed -top-20 left-3 z-50 bg-card p-3 focus:top-3">
        Skip to the page
      </a>
      <Sidebar />
      <TopBar />
      <main id="page" tabIndex={-1} className="min-w-0 flex-1 focus-visible:outline-none">
        {isLost && (
          <div className="sticky top-0 z-20 bg-card px-4 py-2 short:static md:px-6">
            <Notice tone="warn" icon={cloudOfflineOutline}>
              <strong>Connection lost.</strong> What you see may be out of date. It will catch up by itself.
            </Notice>
          </div>
        )}
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
