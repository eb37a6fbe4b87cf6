// A sale drawn as a paper receipt.
import { formatDay, formatTime, getLocalDay } from '@loafbook/core/calendar';
import { formatDecimal } from '@loafbook/core/decimal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBakery, useFormatMoney } from '@/state/books';
import { borderWidths, layout, spacing } from '@/theme';
import { Column, createThemedStyles, Drawing, Surface, Text } from '@/ui';

import { joinDetails } from '../shared/names';
import { AmountRow } from './AmountRow';
import { DashedRule } from './DashedRule';
import type { Receipt } from './selectReceipt';
import { SerratedEdge } from './SerratedEdge';

const LOGO_SIZE = 56;

export function ReceiptPaper({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bakery = useBakery();
  const formatMoney = useFormatMoney();
  const { sale, outletName, sellerName, lines, payments, change } = receipt;
  const contactDetails = joinDetails(bakery.address, bakery.phone);
  const details = [
    sale.receiptNumber && t('sales.receipt.number', { number: sale.receiptNumber }),
    t('dates.dayAndTime', {
      day: formatDay(getLocalDay(sale.createdAt, bakery.timeZone), 'withYear'),
      time: formatTime(sale.createdAt, bakery.timeZone),
    }),
    t('sales.receipt.seller', { name: sellerName }),
  ];
  return (
    <View style={styles.container}>
      <Surface name="card" style={styles.paper}>
        <Column gap="xxs" align="center">
          <Drawing name="loaf" size={LOGO_SIZE} />
          <Text variant="cardTitle" align="center">
            {bakery.name}
          </Text>
          {contactDetails ? (
            <Text variant="caption" color="secondary" align="center">
              {contactDetails}
            </Text>
          ) : null}
          <Text variant="bodyBold" align="center">
            {outletName}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {details.filter(Boolean).join('\n')}
          </Text>
        </Column>
        <DashedRule />
        {lines.map((line) => (
          <View key={line.id}>
            <Text variant="bodyBold">{line.name}</Text>
            <AmountRow
              label={t('sales.receipt.unitsAtPrice', {
                units: formatDecimal(line.qty, 3),
                price: formatMoney(line.unitPrice),
              })}
              amount={line.amount}
            />
          </View>
        ))}
        <DashedRule />
        <Column gap="xxs">
          <AmountRow label={t('sales.total')} amount={sale.total} size="large" />
          {payments.map(({ id, method, amount }) => (
            <AmountRow key={id} label={t(`sales.methods.${method}`)} amount={amount} />
          ))}
        </Column>
        <DashedRule />
        {sale.cashTendered !== null && (
          <Column gap="xxs">
            <AmountRow label={t('sales.cashTendered')} amount={sale.cashTendered} />
            <AmountRow label={t('sales.receipt.change')} amount={change} size="medium" />
          </Column>
        )}
        <Text variant="overline" color="secondary" align="center">
          {t('sales.receipt.thanks')}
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
