// Tells a member that a delivery is waiting for their count.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { getBooks } from '@/state/books';
import { ListCard, ListRow } from '@/ui';

import { describeRoute } from './describeDelivery';
import { useDeliveries } from './useDeliveries';

export function IncomingDeliveryNotice({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { incoming } = useDeliveries();
  const [dispatch] = incoming;
  if (!dispatch) return null;
  const isSingle = incoming.length === 1;
  return (
    <View style={style}>
      <ListCard>
        <ListRow
          icon="truck"
          title={t('deliveries.incomingCount', { count: incoming.length })}
          subtitle={isSingle ? describeRoute(getBooks(), dispatch) : undefined}
          hasChevron
          onPress={() =>
            router.push(isSingle ? `/deliveries/${dispatch.id}?mode=count` : '/deliveries')
          }
        />
      </ListCard>
    </View>
  );
}
