import { useController } from "react-hook-form";

/** Binds an input that takes `value`, `onChange` and `error` to a field of the enclosing form. */
export function FormField({ name, component: Input, ...props }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ name });
  return <Input value={value} onChange={onChange} error={error?.message} {...props} />;
}
