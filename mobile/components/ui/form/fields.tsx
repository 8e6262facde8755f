import { use, type ComponentProps, type ReactElement } from "react";
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { reasonText } from "@/locales/errors";
import { Checkbox } from "../Checkbox";
import { Chip, Chips, type Option } from "../Chips";
import { DateInput } from "../DateInput";
import type { DateInputProps } from "../dateInputProps";
import { Input, type InputProps } from "../Input";
import { RevealContext } from "../Screen";
import { Select } from "../Select";
import { Field } from "./Field";

interface Bound<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}
type Choices = { options: readonly Option<string | number>[] };

function useField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: Bound<Values>): {
  field: ControllerRenderProps<Values>;
  frame: Omit<ComponentProps<typeof Field>, "children">;
  invalid: boolean;
} {
  // Errors are translated as they are drawn, so they follow a change of language.
  useTranslation();
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error && reasonText(fieldState.error.message);
  const reveal = use(RevealContext);
  // A refused save focuses its first wrong field. One that takes no focus is scrolled into view.
  const onView = (view: View | null): void => field.ref(view && { focus: () => reveal(view) });
  return { field, frame: { label, hint, error, onView }, invalid: fieldState.invalid };
}

export function TextField<Values extends FieldValues>(props: Bound<Values> & InputProps): ReactElement {
  const { control, name, label, hint, ...input } = props;
  const {
    field: { ref, value, onChange, onBlur },
    frame,
    invalid,
  } = useField({ control, name, label, hint });
  return (
    <Field {...frame} onView={undefined}>
      <Input
        ref={ref}
        aria-label={label}
        invalid={invalid}
        value={String(value ?? "")}
        onChangeText={onChange}
        onBlur={onBlur}
        {...input}
      />
    </Field>
  );
}

/** Holds what was typed: core's `wholeNumber` reads digits of either script. */
export function NumberField<Values extends FieldValues>(props: Bound<Values>): ReactElement {
  return <TextField {...props} inputMode="numeric" />;
}

/** Holds what was typed: core's `phone` reads +91, a leading 0, spaces and digits of either script. */
export function PhoneField<Values extends FieldValues>(props: Bound<Values>): ReactElement {
  // The phone would offer its owner's number, which is seldom the one wanted.
  return <TextField {...props} inputMode="tel" autoComplete="off" />;
}

export function DateField<Values extends FieldValues>(
  props: Bound<Values> & Pick<DateInputProps, "min" | "max" | "yearFirst">,
): ReactElement {
  const { label, min, max, yearFirst } = props;
  const { field, frame, invalid } = useField(props);
  return (
    <Field {...frame}>
      <DateInput {...{ label, min, max, yearFirst, invalid }} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

/** With `noneLabel`, the list starts with a choice that sets null. */
export function SelectField<Values extends FieldValues>(
  props: Bound<Values> & Choices & { noneLabel?: string; disabled?: boolean },
): ReactElement {
  const { label, options, noneLabel, disabled } = props;
  const { field, frame, invalid } = useField(props);
  return (
    <Field {...frame}>
      <Select
        {...{ label, invalid, disabled }}
        options={noneLabel ? [{ value: "", label: noneLabel }, ...options] : options}
        value={field.value ?? ""}
        onChange={(value) => field.onChange(value === "" ? null : value)}
      />
    </Field>
  );
}

/** One of a few choices, all in view. */
export function ChoiceField<Values extends FieldValues>(props: Bound<Values> & Choices): ReactElement {
  const { field, frame } = useField(props);
  return (
    <Field {...frame}>
      <Chips label={props.label} options={props.options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

/** Any number of choices, held as an array. */
export function MultiChoiceField<Values extends FieldValues>(props: Bound<Values> & Choices): ReactElement {
  const { field, frame } = useField(props);
  const chosen: (string | number)[] = field.value ?? [];
  const toggle = (value: string | number): void =>
    field.onChange(chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value]);
  return (
    <Field {...frame}>
      <View role="group" aria-label={props.label} className="flex-row flex-wrap gap-x-2">
        {props.options.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            selected={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </View>
    </Field>
  );
}

export function CheckboxField<Values extends FieldValues>(props: Bound<Values>): ReactElement {
  const { field, frame } = useField(props);
  return (
    <Field {...frame} label={undefined}>
      <Checkbox label={props.label} checked={field.value === true} onChange={field.onChange} />
    </Field>
  );
}
