// Lets a signed-in account open one of its bakeries, create one, or join one with an invite code.
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut, useSession } from '@/state/session';
import { Button, Notice, SectionLabel, Segments } from '@/ui';

import { AccountPage } from './AccountPage';
import { CreateBakeryForm } from './CreateBakeryForm';
import { JoinBakeryForm } from './JoinBakeryForm';
import { MembershipList } from './MembershipList';
import { PageHeading } from './PageHeading';

const SETUP_MODES = ['create', 'join'] as const;
type SetupMode = (typeof SETUP_MODES)[number];

export function BakerySetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { activePerson, notice } = useSession();
  const { email, memberships = [] } = activePerson ?? {};
  const hasMemberships = memberships.length > 0;
  const [mode, setMode] = useState<SetupMode | null>(hasMemberships ? null : 'create');

  return (
    <AccountPage>
      <PageHeading
        title={t(hasMemberships ? 'account.setup.chooseTitle' : 'account.setup.title')}
        message={t('account.setup.message', { email })}
      />
      {notice ? <Notice status="warning" message={notice} /> : null}
      {hasMemberships && (
        <>
          <MembershipList memberships={memberships} />
          <SectionLabel>{t('account.setup.add')}</SectionLabel>
        </>
      )}
      <Segments
        label={t('account.setup.add')}
        options={SETUP_MODES.map((value) => ({ value, label: t(`account.${value}.option`) }))}
        value={mode}
        onChange={setMode}
        isEdgeToEdge={false}
      />
      {mode === 'create' && <CreateBakeryForm />}
      {mode === 'join' && <JoinBakeryForm />}
      <Button label={t('account.signOut.action')} variant="dashed" size="small" onPress={signOut} />
    </AccountPage>
  );
}
