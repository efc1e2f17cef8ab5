import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { TextField, type TextFieldProps } from "@/common/components/TextField";

interface FormFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField whose text and error belong to a react-hook-form form. */
export const FormField = <Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
};
