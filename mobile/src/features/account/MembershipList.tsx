// The account's bakeries. Pressing one opens it.
import type { Membership } from '@loafbook/core/team/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { chooseBakery } from '@/state/session';
import { ListCard, ListRow } from '@/ui';

export function MembershipList({ memberships }: { memberships: Membership[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      {memberships.map(({ bakeryId, bakeryName, role }) => (
        <ListRow
          key={bakeryId}
          title={bakeryName}
          subtitle={t(`account.roles.${role}`)}
          hasChevron
          onPress={() => chooseBakery(bakeryId)}
        />
      ))}
    </ListCard>
  );
}
