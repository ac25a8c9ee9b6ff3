import type { Branding } from '@shiftlark/core/account/types';
import { initialsOf } from '@shiftlark/core/theme/initials';
import type { ReactElement } from 'react';

/** The company's logo, uncropped on a white plate, or its initials. Its name is always written beside it. */
export function CompanyMark({
  company,
  size = 40,
}: {
  company: Pick<Branding, 'name' | 'logoUrl'>;
  size?: number;
}): ReactElement {
  const box = { width: size, height: size, borderRadius: size / 4 };
  if (company.logoUrl)
    return (
      <img src={company.logoUrl} alt="" style={box} className="shrink-0 border bg-plate object-contain p-1" />
    );
  return (
    <span
      aria-hidden
      style={{ ...box, fontSize: size * 0.38 }}
      className="grid shrink-0 place-items-center border-2 border-brand-edge bg-brand-fill font-bold text-on-brand"
    >
      {initialsOf(company.name)}
    </span>
  );
}
