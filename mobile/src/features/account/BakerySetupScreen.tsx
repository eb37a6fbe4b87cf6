// Shown to a signed-in account that has no open bakery.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/state/session';
import { Notice } from '@/ui';

import { AccountPage } from './AccountPage';
import { BakeryChoice } from './BakeryChoice';
import { ExitButtons } from './ExitButtons';
import { PageHeading } from './PageHeading';

export function BakerySetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { activePerson, notice } = useSession();
  const { email, memberships = [] } = activePerson ?? {};
  return (
    <AccountPage>
      <PageHeading
        title={t(memberships.length > 0 ? 'account.setup.chooseTitle' : 'account.setup.title')}
        message={t('account.setup.message', { email })}
      />
      {notice ? <Notice status="warning" message={notice} /> : null}
      <BakeryChoice memberships={memberships} />
      <ExitButtons />
    </AccountPage>
  );
}
