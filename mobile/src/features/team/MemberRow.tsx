// A member's name, with their last sync or their deactivation.
import type { Member } from '@loafbook/core/team/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Row, StatusBadge } from '@/ui';

import { SyncTimeBadge } from './SyncTimeBadge';
import type { SyncTimes } from './useSyncTimes';

interface MemberRowProps {
  member: Member;
  subtitle?: string;
  syncTimes?: SyncTimes;
  onPress?: () => void;
}

export function MemberRow({ member, subtitle, syncTimes, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const badge = member.active ? (
    syncTimes && <SyncTimeBadge memberId={member.id} {...syncTimes} />
  ) : (
    <StatusBadge status="error" icon="slash" label={t('team.member.deactivated')} />
  );
  return (
    <ListRow
      title={member.name}
      subtitle={subtitle}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    >
      {badge && <Row>{badge}</Row>}
    </ListRow>
  );
}
