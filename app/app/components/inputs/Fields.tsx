import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Checkbox, type CheckboxProps } from './Checkbox';
import { type ChoiceProps, Choices } from './Choices';
import { DateTimeInput } from './DateTimeInput';
import type { DateTimeInputProps } from './DateTimeInput.types';
import { Input, type InputProps } from './Input';

/** A control's props, with its value, change handler and error taken from a react-hook-form field. */
type Bound<Props, Values extends FieldValues, Output> = Omit<Props, 'value' | 'onChange' | 'error'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

function useBinding<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
) {
  // A field's type cannot be narrowed through a generic path, so the control's own props decide it.
  const { field, fieldState } = useController<FieldValues>({ control: control as Control, name });
  return [
    { value: field.value, onChange: field.onChange, error: fieldState.error?.message },
    field.ref,
  ] as const;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<InputProps, Values, Output>) {
  const [binding, focusOnError] = useBinding(control, name);
  return <Input {...props} {...binding} ref={focusOnError} />;
}

export function ChoiceField<Values extends FieldValues, Output, Value>({
  control,
  name,
  ...props
}: Bound<ChoiceProps<Value>, Values, Output>) {
  const [binding] = useBinding(control, name);
  return <Choices<Value> {...props} {...binding} />;
}

export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<DateTimeInputProps, Values, Output>) {
  const [binding] = useBinding(control, name);
  return <DateTimeInput {...props} {...binding} />;
}

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: Bound<CheckboxProps, Values, Output>) {
  const [{ value, onChange }] = useBinding(control, name);
  return <Checkbox label={label} value={value} onChange={onChange} />;
}
