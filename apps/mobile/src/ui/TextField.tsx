import type { ReactNode } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { Field } from './Field';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface TextFieldProps<Values extends FieldValues, Output> extends Omit<InputProps, 'value' | 'invalid' | 'after'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Shown while the form's schema rejects the field. Schemas are shared with the server, so they hold no translations. */
  errorText: string;
  hint?: string;
  unit?: string;
}

/** A field of a react-hook-form. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  errorText,
  hint,
  unit,
  onChangeText,
  ...input
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid },
  } = useController({ control, name });
  return (
    <Field label={input.label} hint={hint} error={invalid ? errorText : undefined}>
      <Input
        {...input}
        ref={ref}
        value={value}
        invalid={invalid}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        after={
          unit !== undefined && (
            <Text variant="small" color="inkSoft">
              {unit}
            </Text>
          )
        }
      />
    </Field>
  );
}
