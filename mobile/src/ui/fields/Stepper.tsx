// Minus and plus buttons around a figure that can also be typed. Only valid values reach onChange.
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, type TextInputKeyPressEvent } from 'react-native';

import { radii, spacing } from '@/theme';

import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Row';
import { useTheme } from '../theme/themeContext';
import { BaseInput } from './BaseInput';
import { Field } from './Field';
import { useFieldStyles } from './fieldStyles';
import { parseStepperText, type StepperLimits } from './parseStepperText';

/** The widest digit of the figureMedium type style. */
const DIGIT_WIDTH = 14;

interface StepperProps extends Partial<StepperLimits> {
  /** The accessible name of the figure. The buttons' names derive from it. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  step?: number;
}

export function Stepper({
  label,
  value,
  onChange,
  step = 1,
  min = 0,
  max = 999_999,
  decimalPlaces = 0,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const { scale, sizes } = useTheme();
  // The text being typed and the value before the edit, or null while the input shows `value`.
  const [draft, setDraft] = useState<{ text: string; initialValue: number } | null>(null);

  const limits = { min, max, decimalPlaces };
  const text = draft?.text ?? String(value);
  const initialValue = draft?.initialValue ?? value;
  const parsedDraft = draft?.text ? parseStepperText(draft.text, limits) : value;
  const error =
    typeof parsedDraft === 'string' ? t(`common.stepper.${parsedDraft}`, { min, max }) : undefined;
  const textWidth = text.length * DIGIT_WIDTH * scale * PixelRatio.getFontScale();
  const inputFrame = {
    width: Math.max(sizes.target, textWidth + spacing.xs),
    minHeight: sizes.target,
    borderRadius: radii.field,
  };

  function handleChangeText(nextText: string): void {
    setDraft({ text: nextText, initialValue });
    const parsed = parseStepperText(nextText, limits);
    // Invalid text restores the initial value, so that a valid prefix ("12" of "120") is not kept.
    onChange(typeof parsed === 'number' ? parsed : initialValue);
  }

  function calculateSum(delta: number): number {
    return Math.min(max, Math.max(min, Number((value + delta).toFixed(decimalPlaces))));
  }

  function addDelta(delta: number): void {
    setDraft(null);
    onChange(calculateSum(delta));
  }

  function handleKeyPress({ nativeEvent: { key } }: TextInputKeyPressEvent): void {
    if (key === 'ArrowUp') handleChangeText(String(calculateSum(step)));
    if (key === 'ArrowDown') handleChangeText(String(calculateSum(-step)));
  }

  return (
    <Field label={label} isLabelHidden error={error}>
      <Row gap="none">
        <IconButton
          shape="circle"
          isSingleTap={false}
          icon="minus"
          label={t('common.stepper.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => addDelta(-step)}
        />
        <Row style={[inputFrame, draft !== null && styles.focused]}>
          <BaseInput
            aria-label={label}
            variant="figureMedium"
            inputMode={decimalPlaces > 0 ? 'decimal' : 'numeric'}
            enterKeyHint="done"
            maxLength={10}
            selectTextOnFocus
            value={text}
            onChangeText={handleChangeText}
            onKeyPress={handleKeyPress}
            onFocus={() => setDraft({ text, initialValue })}
            onBlur={() => setDraft(null)}
            style={{ textAlign: 'center' }}
          />
        </Row>
        <IconButton
          shape="circle"
          isSingleTap={false}
          icon="plus"
          label={t('common.stepper.increase', { label })}
          isDisabled={value >= max}
          onPress={() => addDelta(step)}
        />
      </Row>
    </Field>
  );
}
