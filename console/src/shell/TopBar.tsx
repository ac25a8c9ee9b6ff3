import { menuOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../api/account';
import { Button } from '../kit/Button';
import { CompanyMark } from '../kit/CompanyMark';
import { Drawer } from '../kit/Drawer';
import { PageLinks } from './PageLinks';
import { SignedIn } from './SignedIn';

/** Takes the sidebar's place in a narrow or zoomed window, where the tables need the whole width. */
export function TopBar(): ReactElement {
  const { workspace } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <header className="flex items-center gap-3 border-b bg-card px-4 py-2 md:hidden print:hidden">
      <CompanyMark company={workspace} size={32} />
      <p className="flex-1 truncate text-base font-bold">{workspace.name}</p>
      <Button
        size="small"
        icon={menuOutline}
        label="Menu"
        aria-haspopup="dialog"
        onClick={() => setIsOpen(true)}
      />
      {isOpen && (
        <Drawer title="Menu" footer={<SignedIn />} onClose={close}>
          <PageLinks onChoose={close} />
        </Drawer>
      )}
    </header>
  );
}
