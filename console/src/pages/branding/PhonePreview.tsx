import type { Branding } from '@shiftlark/core/account/types';
import { cssVariables, paletteFor } from '@shiftlark/core/theme/palette';
import type { Scheme } from '@shiftlark/core/theme/tokens';
import {
  arrowForwardOutline,
  calendarOutline,
  chatbubblesOutline,
  home,
  businessOutline,
  notificationsOutline,
  personOutline,
  stopCircleOutline,
  timeOutline,
  walletOutline,
} from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useAccount } from '../../api/account';
import { CompanyMark } from '../../kit/CompanyMark';
import { Icon } from '../../kit/Icon';
import { IconCircle } from '../../kit/IconCircle';
import { StatusChip } from '../../kit/StatusChip';

const TABS = {
  Home: home,
  Schedule: calendarOutline,
  Chat: chatbubblesOutline,
  Pay: walletOutline,
  Profile: personOutline,
};
const TILES = [
  { icon: timeOutline, figure: '22:30', word: 'Hours this week' },
  { icon: notificationsOutline, figure: '0', word: 'Unread alerts' },
];

/** A picture of the app's Home, laid out at a phone's real size with the phone's own tokens, then shrunk. */
export function PhonePreview({ company, scheme }: { company: Branding; scheme: Scheme }): ReactElement {
  const { user } = useAccount();
  return (
    <div
      role="img"
      aria-label={`The app’s Home screen in the ${scheme} theme`}
      className="rounded-[1.9rem] bg-scrim p-1.5 shadow-xl ring-1 ring-outline/50"
    >
      <div
        aria-hidden
        style={cssVariables(paletteFor(scheme, company.primaryColor))}
        className="flex h-[690px] w-[340px] flex-col overflow-hidden rounded-[2.1rem] bg-page text-base text-text [zoom:0.74]"
      >
        <div className="flex items-center gap-3 bg-gradient-to-b from-card to-page px-4 pb-4 pt-8">
          <CompanyMark company={company} size={52} />
          <div className="min-w-0">
            <p className="truncate text-sm font-medium text-brand-text">{company.name}</p>
            <p className="truncate text-xl font-bold">Good morning, {user.firstName}</p>
          </div>
        </div>
        <div className="flex flex-1 flex-col gap-4 px-4 pb-4">
          <p className="flex items-center gap-3 rounded-xl bg-idle-tint p-4 font-semibold text-idle-ink">
            <Icon icon={stopCircleOutline} size={24} /> Not clocked in
          </p>
          <div className="card shrink-0 overflow-hidden">
            <div className="bg-brand-fill px-4 py-3 text-on-brand">
              <div className="flex items-start justify-between">
                <div>
                  <p className="text-sm">Next shift</p>
                  <p className="text-lg font-semibold leading-6">Tomorrow</p>
                </div>
                <StatusChip status="scheduled" />
              </div>
              <p className="text-4xl font-bold tabular-nums">06:00–09:00</p>
            </div>
            <div className="flex items-center gap-3 px-4 py-3">
              <IconCircle icon={businessOutline} />
              <div>
                <p className="font-semibold">Riverside Offices</p>
                <p className="text-sm text-secondary">4 Mill Lane</p>
              </div>
            </div>
          </div>
          <div className="grid grid-cols-2 gap-4">
            {TILES.map(({ icon, figure, word }) => (
              <div key={word} className="card p-4">
                <p className="mb-2 flex items-center gap-2 text-2xl font-bold">
                  <IconCircle icon={icon} /> {figure}
                </p>
                <p className="text-sm text-secondary">{word}</p>
              </div>
            ))}
          </div>
          <p className="mt-auto flex h-14 items-center justify-center gap-2 rounded-xl border-2 border-brand-edge bg-brand-fill text-lg font-semibold text-on-brand">
            <Icon icon={arrowForwardOutline} size={22} /> Open shift
          </p>
        </div>
        <div className="grid grid-cols-5 border-t bg-card pb-4 pt-2 text-xs text-secondary">
          {Object.entries(TABS).map(([name, icon]) => (
            <span
              key={name}
              className="flex flex-col items-center gap-0.5 first:font-semibold first:text-brand-text"
            >
              <Icon icon={icon} size={24} /> {name}
            </span>
          ))}
        </div>
      </div>
    </div>
  );
}
