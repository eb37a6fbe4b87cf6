// The role and outlet of an invite or a member, each with what it allows.
import { hasPermission, ROLES, type Role } from '@loafbook/core/permissions';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useOutlets } from '@/state/outlets';
import { FormSelectField } from '@/ui';

import { NO_OUTLET, type AccessForm } from './useAccessForm';

interface AccessFieldsProps {
  form: AccessForm;
  /** An Owner who changed their own role could not change it back. */
  isOwnAccess?: boolean;
}

function getOutletScope(role: Role): 'all' | 'counter' | 'van' {
  if (hasPermission({ role }, 'readAllStock')) return 'all';
  return hasPermission({ role }, 'sellAtCounter') ? 'counter' : 'van';
}

export function AccessFields({ form, isOwnAccess }: AccessFieldsProps): ReactElement {
  const { t } = useTranslation();
  const selectedRole = useWatch({ control: form.control, name: 'role' });
  const scope = getOutletScope(selectedRole);
  const outletOptions = useOutlets().map(({ id, name, kind }) => ({
    value: id,
    label: name,
    description: t(`team.outlet.kinds.${kind}`),
  }));

  return (
    <>
      <FormSelectField
        form={form}
        name="role"
        label={t('team.access.role')}
        hint={t(isOwnAccess ? 'team.access.ownRole' : `team.access.roleHints.${selectedRole}`)}
        isDisabled={isOwnAccess}
        options={ROLES.map((role) => ({
          value: role,
          label: t(`account.roles.${role}`),
          description: t(`team.access.roleHints.${role}`),
        }))}
      />
      <FormSelectField
        form={form}
        name="outletId"
        label={t('forms.outlet')}
        hint={t(`team.access.outletHints.${scope}`)}
        options={[
          {
            value: NO_OUTLET,
            label: t(scope === 'van' ? 'team.access.noVan' : 'team.access.anyOutlet'),
          },
          ...outletOptions,
        ]}
      />
    </>
  );
}
