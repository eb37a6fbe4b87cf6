// A sale or return drawn as a paper receipt.
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { AmountRow } from '@/features/sales/AmountRow';
import { borderWidths, layout, spacing } from '@/theme';
import { Column, createThemedStyles, Drawing, Surface, Text } from '@/ui';

import { DashedRule } from './DashedRule';
import type { Receipt } from './selectReceipt';
import { SerratedEdge } from './SerratedEdge';
import { useReceiptContent } from './useReceiptContent';

const LOGO_SIZE = 56;

export function ReceiptPaper({ receipt }: { receipt: Receipt }): ReactElement {
  const styles = useStyles();
  const content = useReceiptContent(receipt);
  return (
    <View style={styles.container}>
      <Surface name="card" style={styles.paper}>
        <Column align="center">
          <Drawing name="loaf" size={LOGO_SIZE} />
        </Column>
        <Column gap="xxs">
          <Text variant="cardTitle" align="center">
            {content.bakeryName}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {content.bakeryDetails.join('\n')}
          </Text>
          <Text variant="bodyBold" align="center">
            {content.title}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {content.saleDetails.join('\n')}
          </Text>
        </Column>
        <DashedRule />
        {content.sections.map((rows, sectionIndex) => (
          <Fragment key={sectionIndex}>
            <Column gap="xs">
              {rows.map(({ heading, note, ...row }, rowIndex) => (
                <View key={rowIndex}>
                  {heading ? <Text variant="bodyBold">{heading}</Text> : null}
                  <AmountRow {...row} />
                  {note ? (
                    <Text variant="caption" color="secondary">
                      {note}
                    </Text>
                  ) : null}
                </View>
              ))}
            </Column>
            <DashedRule />
          </Fragment>
        ))}
        <Text variant="overline" color="secondary" align="center">
          {content.closing}
        </Text>
      </Surface>
      <SerratedEdge />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { width: '100%', maxWidth: layout.confirmMaxWidth, alignSelf: 'center' },
  paper: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: borderWidths.strong,
    borderBottomWidth: 0,
    borderColor: colors.outline,
  },
}));
