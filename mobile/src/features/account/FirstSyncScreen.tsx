// The progress of a member's first snapshot on this device.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { retryNow, useSession } from '@/state/session';
import { EmptyState, Notice, Row, Spinner, Text } from '@/ui';

import { AccountPage } from './AccountPage';
import { ExitButtons } from './ExitButtons';

export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { firstSyncRowCount, firstSyncError } = useSession();
  return (
    <AccountPage>
      <EmptyState title={t('account.firstSync.title')} message={t('account.firstSync.message')} />
      {firstSyncError ? (
        <Notice
          status="error"
          message={firstSyncError}
          action={{ label: t('account.firstSync.retry'), onPress: retryNow }}
        />
      ) : (
        <Row justify="center">
          <Spinner />
          <Text variant="bodyBold">
            {t('account.firstSync.progress', { count: firstSyncRowCount })}
          </Text>
        </Row>
      )}
      <ExitButtons />
    </AccountPage>
  );
}
