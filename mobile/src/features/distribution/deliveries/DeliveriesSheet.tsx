// The member's deliveries: those to count, those on the way, and recent ones.
import { DELIVERY_GROUPS, type DeliveryGroup } from '@loafbook/core/distribution/deliveries';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListHeading } from '@/features/shared/export/ListHeading';
import { Button, EmptyState, Segments, Sheet, VirtualList } from '@/ui';

import { buildDeliveriesCsv } from './buildDeliveriesCsv';
import { DeliveryRow } from './DeliveryRow';
import { useCanSendStock, useDeliveries } from './useDeliveries';

export function DeliveriesSheet(): ReactElement {
  const { t } = useTranslation();
  const deliveries = useDeliveries();
  const canSendStock = useCanSendStock();
  const [selectedGroup, setSelectedGroup] = useState<DeliveryGroup>();
  const group =
    selectedGroup ?? DELIVERY_GROUPS.find((name) => deliveries[name].length > 0) ?? 'incoming';
  return (
    <Sheet
      title={t('deliveries.title')}
      isScrollable={false}
      footer={
        canSendStock && (
          <Button
            icon="send"
            label={t('deliveries.send.title')}
            onPress={() => router.push('/deliveries/send')}
          />
        )
      }
    >
      <VirtualList
        items={deliveries[group]}
        getKey={(dispatch) => dispatch.id}
        renderRow={(dispatch) => <DeliveryRow dispatch={dispatch} />}
        header={
          <>
            <Segments
              label={t('deliveries.title')}
              options={DELIVERY_GROUPS.map((value) => ({
                value,
                label: t(`deliveries.groups.${value}.label`),
              }))}
              value={group}
              onChange={setSelectedGroup}
            />
            {deliveries[group].length > 0 && (
              <ListHeading
                label={t('exports.headings.newestFirst')}
                buildCsv={() => buildDeliveriesCsv(deliveries[group])}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            title={t(`deliveries.groups.${group}.emptyTitle`)}
            message={t(`deliveries.groups.${group}.emptyMessage`)}
          />
        }
      />
    </Sheet>
  );
}
