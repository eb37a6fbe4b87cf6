// The lock screen's list of the people who are signed in on this device.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/state/session';
import { Button, Column, Drawing, LeadCard, ListCard, ListRow, Notice, Row } from '@/ui';

import { AccountPage } from '../AccountPage';
import { PageHeading } from '../PageHeading';
import { UnsentNotice } from '../UnsentNotice';
import { openLockSignIn } from './addPerson';
import { describeMembership } from './describeMembership';

export function PeoplePage({ onSelect }: { onSelect: (accountId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { people, notice } = useSession();
  return (
    <AccountPage>
      <LeadCard color="yellow">
        <Row>
          <Column flex={1}>
            <PageHeading title={t('lock.title')} message={t('lock.message')} />
          </Column>
          <Drawing name="loaf" size={72} />
        </Row>
      </LeadCard>
      {notice ? <Notice status="warning" message={notice} /> : null}
      <ListCard>
        {people.map((person) => (
          <ListRow
            key={person.accountId}
            icon="user"
            title={person.name}
            subtitle={describeMembership(person)}
            hasChevron
            onPress={() => onSelect(person.accountId)}
          />
        ))}
      </ListCard>
      <Button
        label={t('lock.addPerson')}
        icon="user-plus"
        variant="dashed"
        onPress={() => openLockSignIn()}
      />
      <UnsentNotice />
    </AccountPage>
  );
}
