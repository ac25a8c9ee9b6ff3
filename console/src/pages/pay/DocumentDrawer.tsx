import { formatMoney } from '@shiftlark/core/pay/money';
import type { IssuedDocument } from '@shiftlark/core/pay/types';
import { formatDateTime } from '@shiftlark/core/time/format';
import type { ReactElement } from 'react';
import { useZone } from '../../api/account';
import { pdfUrl } from '../../api/pay-documents';
import { DownloadLink } from '../../kit/Button';
import { Drawer } from '../../kit/Drawer';
import { Facts } from '../../kit/Facts';
import { PdfPreview } from './PdfPreview';
import { WithdrawButton } from './WithdrawButton';
import { formatPeriod, KIND_NAMES } from './words';

export function DocumentDrawer({
  document,
  onClose,
}: {
  document: IssuedDocument;
  onClose: () => void;
}): ReactElement {
  const { displayName, payrollId, kind, periodEnd, gross, net, currency, issuedAt } = document;
  return (
    <Drawer
      title={displayName}
      subtitle={`${KIND_NAMES[kind].one} for ${formatPeriod(document)}`}
      onClose={onClose}
      footer={
        <>
          <WithdrawButton documents={[document]} onWithdrawn={onClose} />
          <DownloadLink
            label="Download the PDF"
            className="ml-auto"
            href={pdfUrl(document)}
            download={`${kind} ${payrollId ?? displayName} ${periodEnd}.pdf`}
          />
        </>
      }
    >
      <Facts
        facts={{
          'Payroll ID': payrollId,
          Gross: formatMoney(gross, currency),
          Net: formatMoney(net, currency),
          Issued: formatDateTime(issuedAt, useZone()),
        }}
      />
      <PdfPreview source={pdfUrl(document)} />
    </Drawer>
  );
}
