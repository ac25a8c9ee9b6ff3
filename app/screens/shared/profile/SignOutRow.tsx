import { useState, useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Points } from '../../../components/Points';
import { Row } from '../../../components/Row';
import { useAccount, useAuthActions } from '../../../store/hooks';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { signOut } = useAuthActions();
  const [asking, setAsking] = useState(false);
  const [busy, start] = useTransition();
  const label = t('profile.signOut.action');
  return (
    <>
      <Row icon="log-out" tone="bad" title={label} subtitle={user.email} onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        title={t('profile.signOut.question')}
        confirm={{ label, icon: 'log-out', variant: 'danger', busy, onPress: () => start(signOut) }}
        onClose={() => setAsking(false)}
      >
        <Points
          points={[
            { icon: 'time', text: t('profile.signOut.clock') },
            { icon: 'footsteps', text: t('profile.signOut.route') },
            { icon: 'save', text: t('profile.signOut.queue') },
          ]}
        />
      </ConfirmSheet>
    </>
  );
}
