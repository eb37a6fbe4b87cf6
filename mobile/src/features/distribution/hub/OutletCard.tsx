// The frame of a van's or a shop's card.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Column, LeadCard, Text } from '@/ui';

interface OutletCardProps {
  name: string;
  state: string;
  isLead?: boolean;
  children: ReactNode;
}

export function OutletCard({ name, state, isLead, children }: OutletCardProps): ReactElement {
  return (
    <View role="article" aria-label={name}>
      {isLead ? (
        <LeadCard color="yellow" overline={state} title={name}>
          {children}
        </LeadCard>
      ) : (
        <Card>
          <Column gap="none">
            <Text variant="rowTitle">{name}</Text>
            <Text variant="caption" color="secondary">
              {state}
            </Text>
          </Column>
          {children}
        </Card>
      )}
    </View>
  );
}
