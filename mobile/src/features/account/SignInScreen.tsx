// Sign-in by an email address and the code that is mailed to it.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { useSession } from '@/state/session';
import { Button, Column, Drawing, LeadCard, Notice, Row, Text } from '@/ui';

import { AccountPage } from './AccountPage';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { UnsentNotice } from './UnsentNotice';
import { useSignIn } from './useSignIn';

interface SignInScreenProps {
  initialEmail?: string;
  onCancel?: () => void;
}

export function SignInScreen({ initialEmail = '', onCancel }: SignInScreenProps): ReactElement {
  const { t } = useTranslation();
  const { SignInOverlay } = useServices();
  const { notice } = useSession();
  const signIn = useSignIn(initialEmail);
  const isCodeStep = signIn.step === 'code';

  return (
    <>
      <AccountPage>
        <LeadCard color="yellow">
          <Column gap="xxs" align="center">
            <Row gap="none" align="flex-end">
              <Drawing name="sack" size={72} />
              <Drawing name="loaf" size={104} />
              <Drawing name="doughnut" size={72} />
            </Row>
            <Text variant="screenTitle">{t('common.appName')}</Text>
            <Text variant="bodyBold" align="center">
              {t('account.tagline')}
            </Text>
          </Column>
        </LeadCard>
        {notice && !isCodeStep ? <Notice status="warning" message={notice} /> : null}
        {isCodeStep ? <CodeForm signIn={signIn} /> : <EmailForm signIn={signIn} />}
        {onCancel ? (
          <Button label={t('common.cancel')} variant="dashed" size="small" onPress={onCancel} />
        ) : (
          <UnsentNotice />
        )}
      </AccountPage>
      {SignInOverlay && (
        <SignInOverlay
          email={isCodeStep ? signIn.email : null}
          onRequestCode={signIn.requestCode}
          onSubmitCode={signIn.submitCode}
        />
      )}
    </>
  );
}
