// One alert in the inbox. A tap marks it as read and opens its item.
import type { Alert } from '@loafbook/core/alerts/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { ListRow, Row, StatusBadge, Text } from '@/ui';

import { useDateFormat } from '../shared/useDateFormat';
import { openAlert } from './alertActions';
import { ALERT_KINDS, describeAlert } from './alertKinds';

export function AlertRow({ alert, isUnread }: { alert: Alert; isUnread: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const { title, body } = useBooks(describeAlert, alert);
  return (
    <ListRow
      icon={ALERT_KINDS[alert.kind].icon}
      title={title}
      titleVariant={isUnread ? 'rowTitle' : 'body'}
      subtitle={body}
      hasChevron
      onPress={() => openAlert(alert)}
    >
      <Row gap="xs" wrap>
        {isUnread && <StatusBadge status="error" icon="bell" label={t('alerts.unread')} />}
        <Text variant="caption" color="secondary">
          {formatInstant(alert.createdAt)}
        </Text>
      </Row>
    </ListRow>
  );
}
