import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletionRequest, useRequestDeletion } from '../../../api/deletion';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Points } from '../../../components/Points';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { StatusChip } from '../../../components/ToneChip';
import { useFormats } from '../../../hooks/use-formats';
import { useTrySave } from '../../../hooks/use-try-save';

function Consequences(): ReactElement {
  const { t } = useTranslation();
  return (
    <Points
      points={[
        { icon: 'trash', text: t('deletion.erased') },
        { icon: 'archive', text: t('deletion.kept') },
        { icon: 'calendar', text: t('deletion.when') },
        { icon: 'download', text: t('deletion.afterwards') },
      ]}
    />
  );
}

export function DeletionRow(): ReactElement {
  const { t } = useTranslation();
  const { date, dateOf } = useFormats();
  const request = useDeletionRequest();
  const requestDeletion = useRequestDeletion();
  const trySave = useTrySave();
  const [open, setOpen] = useState(false);
  const sheet = { open, onClose: () => setOpen(false), children: <Consequences /> };

  function send(): Promise<boolean> {
    setOpen(false);
    return trySave(requestDeletion());
  }

  return request ? (
    <>
      <Row
        icon="trash"
        title={t('deletion.requested')}
        subtitle={t('deletion.requestedOn', { date: date(dateOf(request.at), 'dayMonth') })}
        end={<StatusChip status={request.status} />}
        onPress={() => setOpen(true)}
      />
      <Sheet {...sheet} title={t('deletion.requested')} />
    </>
  ) : (
    <>
      <Row icon="trash" title={t('deletion.action')} onPress={() => setOpen(true)} />
      <ConfirmSheet
        {...sheet}
        title={t('deletion.question')}
        confirm={{ label: t('deletion.send'), icon: 'trash', variant: 'danger', onPress: send }}
      />
    </>
  );
}
