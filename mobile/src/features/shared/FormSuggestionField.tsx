// A text field with chips that fill it in. Typing narrows the chips.
import type { ComponentProps, ReactElement } from 'react';
import { useWatch, type FieldPath, type FieldValues, type PathValue } from 'react-hook-form';

import { useSearch } from '@/hooks/useSearch';
import { Chip, Column, FormTextField, Row } from '@/ui';

const MAX_CHIP_COUNT = 6;

type FormSuggestionFieldProps<Values extends FieldValues, Output> = ComponentProps<
  typeof FormTextField<Values, Output>
> & {
  /** Distinct values, the likeliest first. */
  suggestions: readonly string[];
};

export function FormSuggestionField<Values extends FieldValues, Output>({
  suggestions,
  ...fieldProps
}: FormSuggestionFieldProps<Values, Output>): ReactElement {
  const { form, name } = fieldProps;
  const text: string = useWatch({ control: form.control, name });
  // A chosen suggestion keeps the others in view, so that one tap changes the choice.
  const matches = useSearch(suggestions, String, suggestions.includes(text) ? '' : text);

  function selectSuggestion(suggestion: string): void {
    form.setValue(name, suggestion as PathValue<Values, FieldPath<Values>>, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <Column gap="xs">
      <FormTextField {...fieldProps} />
      {matches.length > 0 && (
        <Row gap="xs" wrap>
          {matches.slice(0, MAX_CHIP_COUNT).map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === text}
              onPress={() => selectSuggestion(suggestion === text ? '' : suggestion)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
