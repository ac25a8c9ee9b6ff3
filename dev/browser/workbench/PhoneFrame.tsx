import { useRef, useSyncExternalStore, type ReactElement } from 'react';
import type { FakePhone } from '../../stand-ins/phone';

interface PhoneFrameProps {
  name: string;
  title: string;
  phone: FakePhone | undefined;
  onLaunch: (phone: FakePhone | undefined) => void;
}

function LockScreen({ phone }: { phone: FakePhone }): ReactElement | null {
  const { onScreen } = useSyncExternalStore(phone.subscribe, phone.state);
  if (onScreen) return null;
  return (
    <button type="button" className="wb-lock" onClick={() => phone.set({ onScreen: true })}>
      The screen is off. Click to wake it.
    </button>
  );
}

export function PhoneFrame({ name, title, phone, onLaunch }: PhoneFrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const address = new URL(window.location.href);
  address.searchParams.set('phone', name);
  return (
    <figure className="wb-phone">
      <div className="wb-screen">
        <iframe
          ref={frame}
          title={title}
          src={address.href}
          onLoad={() => onLaunch(frame.current?.contentWindow?.phone)}
        />
        {phone && <LockScreen phone={phone} />}
      </div>
      <figcaption>
        {title}
        <button type="button" onClick={() => frame.current?.contentWindow?.location.reload()}>
          Kill and reopen
        </button>
      </figcaption>
    </figure>
  );
}
