// A card of ruled rows, for lists of bounded length. Unbounded lists use VirtualList.
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Divider } from '../layout/Divider';
import { RaisedSurface } from '../layout/RaisedSurface';

interface ListCardProps {
  'aria-label'?: string;
  children: ReactNode;
}

export function ListCard({ children, ...viewProps }: ListCardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View role="list" {...viewProps}>
      <RaisedSurface shadow="none" contentStyle={styles.content}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            <View role="listitem">{row}</View>
          </Fragment>
        ))}
      </RaisedSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.xxs },
});
