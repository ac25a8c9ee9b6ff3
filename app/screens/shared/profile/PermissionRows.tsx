import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../../components/Row';
import { StatusChip } from '../../../components/ToneChip';
import { PERMISSION_ICONS } from '../permissions/Primer';
import { usePermissionFixer } from '../permissions/use-permission-fixer';
import { PERMISSION_NAMES, type PermissionName, type Permissions } from '../permissions/use-permissions';

function stateOf(name: PermissionName, permissions: Permissions): 'allowed' | 'off' | 'approximate' {
  if (permissions[name] !== 'granted') return 'off';
  if (name !== 'location') return 'allowed';
  if (!permissions.servicesOn) return 'off';
  return permissions.precise ? 'allowed' : 'approximate';
}

export function PermissionRows(): ReactElement | null {
  const { t } = useTranslation();
  const { permissions, fix, primerSheet } = usePermissionFixer();
  if (!permissions) return null;
  return (
    <>
      <RowGroup>
        {PERMISSION_NAMES.map((name) => {
          const state = stateOf(name, permissions);
          const allowed = state === 'allowed';
          return (
            <Row
              key={name}
              icon={PERMISSION_ICONS[name].main}
              title={t(`permissions.${name}.name`)}
              subtitle={allowed ? undefined : t('permissions.tapToAllow')}
              end={<StatusChip status={allowed ? 'approved' : 'flagged'} label={t(`permissions.${state}`)} />}
              onPress={allowed ? undefined : () => fix(name)}
            />
          );
        })}
      </RowGroup>
      {primerSheet}
    </>
  );
}
