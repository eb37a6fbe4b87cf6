// Offers bakeries to open, and the forms that create one or join one with an invite code.
import type { Membership } from '@loafbook/core/team/accounts';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshMemberships } from '@/state/session';
import { SectionHeading, Segments } from '@/ui';

import { CreateBakeryForm } from './CreateBakeryForm';
import { JoinBakeryForm } from './JoinBakeryForm';
import { MembershipList } from './MembershipList';

const SETUP_MODES = ['create', 'join'] as const;
type SetupMode = (typeof SETUP_MODES)[number];

interface BakeryChoiceProps {
  memberships: Membership[];
  onDirtyChange?: (isDirty: boolean) => void;
}

export function BakeryChoice({ memberships, onDirtyChange }: BakeryChoiceProps): ReactElement {
  const { t } = useTranslation();
  const hasMemberships = memberships.length > 0;
  const [mode, setMode] = useState<SetupMode | null>(hasMemberships ? null : 'create');

  // A failure leaves the stored list, which is all that works offline anyway.
  useEffect(() => void refreshMemberships(), []);

  return (
    <>
      {hasMemberships && (
        <>
          <MembershipList memberships={memberships} />
          <SectionHeading>{t('account.setup.add')}</SectionHeading>
        </>
      )}
      <Segments
        label={t('account.setup.add')}
        options={SETUP_MODES.map((value) => ({ value, label: t(`account.${value}.option`) }))}
        value={mode}
        onChange={setMode}
        isEdgeToEdge={false}
      />
      {mode === 'create' && <CreateBakeryForm onDirtyChange={onDirtyChange} />}
      {mode === 'join' && <JoinBakeryForm onDirtyChange={onDirtyChange} />}
    </>
  );
}
