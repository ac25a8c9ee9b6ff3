import type { ReactElement } from 'react';
import { useAccount } from '../api/account';
import { CompanyMark } from '../kit/CompanyMark';
import { PageLinks } from './PageLinks';
import { SignedIn } from './SignedIn';

export function Sidebar(): ReactElement {
  const { workspace } = useAccount();
  return (
    <header className="sticky top-0 flex h-dvh w-[5.5rem] shrink-0 flex-col border-r bg-card max-md:hidden lg:w-60 print:hidden">
      <div className="flex items-center gap-3 p-4 max-lg:justify-center lg:pt-6">
        <CompanyMark company={workspace} />
        <p className="line-clamp-2 text-base font-bold leading-5 max-lg:sr-only">{workspace.name}</p>
      </div>
      <div className="flex-1 overflow-y-auto px-1.5 pb-2 lg:px-3">
        <PageLinks />
      </div>
      <div className="border-t p-3 lg:pl-4 lg:pr-2">
        <SignedIn />
      </div>
    </header>
  );
}
