// A keypad for a hidden PIN. It submits at the last digit and then clears itself.
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { borderWidths, radii, spacing } from '@/theme';

import { FlatPressable } from '../buttons/FlatPressable';
import { RaisedPressable } from '../buttons/RaisedPressable';
import { Spinner } from '../feedback/Spinner';
import { Row } from '../layout/Row';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { createThemedStyles, selectStyles } from '../theme/styles';
import { DELETE_KEY, usePinKeys } from './usePinKeys';

const DIGIT_ROWS = ['123', '456', '789'];
const MAX_WIDTH = 320;

interface PinPadProps {
  label: string;
  length: number;
  /** Shown until the next digit is entered. */
  error?: string;
  /** The pad ignores input until a returned promise settles. */
  onSubmit: (pin: string) => Promise<void> | void;
}

export function PinPad({ label, length, error, onSubmit }: PinPadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const padRef = useRef<View>(null);
  const [digits, setDigits] = useState('');
  const isSubmitting = digits.length === length;

  async function enterKey(key: string): Promise<void> {
    if (isSubmitting) return;
    const nextDigits = key === DELETE_KEY ? digits.slice(0, -1) : digits + key;
    setDigits(nextDigits);
    if (nextDigits.length < length) return;
    try {
      await onSubmit(nextDigits);
    } finally {
      setDigits('');
    }
  }
  usePinKeys(padRef, enterKey);

  const renderDigit = (digit: string): ReactElement => (
    <RaisedPressable
      key={digit}
      radius="button"
      shadow="control"
      style={styles.cell}
      contentStyle={styles.key}
      onPress={() => enterKey(digit)}
    >
      <Text variant="figureMedium">{digit}</Text>
    </RaisedPressable>
  );

  return (
    <View ref={padRef} role="group" aria-label={label} aria-busy={isSubmitting} style={styles.pad}>
      <Text variant="rowTitle" align="center">
        {label}
      </Text>
      <Row
        accessible
        role="img"
        aria-label={t('lock.pad.progress', { entered: digits.length, length })}
        justify="center"
        gap="md"
        style={styles.dots}
      >
        {isSubmitting ? (
          <Spinner />
        ) : (
          Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={selectStyles(styles, 'dot', { filled: index < digits.length })}
            />
          ))
        )}
      </Row>
      <View style={styles.message}>
        {error && digits === '' ? (
          <Text role="alert" variant="captionBold" color="red" align="center">
            {error}
          </Text>
        ) : null}
      </View>
      {DIGIT_ROWS.map((row) => (
        <Row key={row}>{[...row].map(renderDigit)}</Row>
      ))}
      <Row>
        <View style={styles.cell} />
        {renderDigit('0')}
        <FlatPressable
          aria-label={t('lock.pad.delete')}
          style={[styles.cell, styles.key]}
          onPress={() => enterKey(DELETE_KEY)}
        >
          <Icon name="delete" size="large" />
        </FlatPressable>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, typography }) => ({
  pad: { width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center', gap: spacing.sm },
  dots: { height: spacing.xl },
  dot: {
    width: spacing.lg,
    height: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: borderWidths.strong,
    borderColor: colors.text,
  },
  filled: { backgroundColor: colors.text },
  // Two lines are reserved, so that the keys do not move under a finger when an error appears.
  message: { minHeight: 2 * (typography.captionBold.lineHeight ?? 0), justifyContent: 'center' },
  cell: { flex: 1 },
  key: {
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.controlEdge,
  },
}));
