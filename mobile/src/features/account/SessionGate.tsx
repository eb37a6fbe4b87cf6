// Renders its children only while the session is ready. The other screens are not routes, so the
// URL that the app was opened with still applies after sign-in.
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { retryNow, takeOverTab, useSession } from '@/state/session';
import { EmptyState, Spinner } from '@/ui';

import { AccountPage } from './AccountPage';
import { BakerySetupScreen } from './BakerySetupScreen';
import { FirstSyncScreen } from './FirstSyncScreen';
import { MemberScope } from './MemberScope';
import { RequiredPinScreen } from './pin/RequiredPinScreen';
import { SignInScreen } from './SignInScreen';

export function SessionGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { status, activePerson } = useSession();

  switch (status) {
    case 'ready':
      return <MemberScope key={activePerson?.membership?.memberId}>{children}</MemberScope>;
    case 'signedOut':
      return <SignInScreen />;
    case 'needsBakery':
      return <BakerySetupScreen />;
    case 'firstSync':
      return <FirstSyncScreen />;
    case 'needsPin':
      return <RequiredPinScreen />;
    case 'starting':
      return (
        <AccountPage>
          <Spinner />
        </AccountPage>
      );
    case 'otherTabActive':
    case 'storageFailed':
      return (
        <AccountPage>
          <EmptyState
            drawing="box"
            title={t(`account.${status}.title`)}
            message={t(`account.${status}.message`)}
            action={{
              label: t(`account.${status}.action`),
              onPress: status === 'otherTabActive' ? takeOverTab : retryNow,
            }}
          />
        </AccountPage>
      );
  }
}
