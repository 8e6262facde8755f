import { fieldOf, sameValue } from "@field/core";
import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useState } from "react";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { useRestored } from "./useDraft";

export const FORM_DRAFT = "form";

export type ZodForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
  /** The values that the form opened with, before any draft was laid over them. */
  loaded: object;
  editing: boolean;
};

const blankAsNull = (value: unknown): unknown => (value === "" || value === undefined ? null : value);

export function touchedFields(loaded: object, values: object): string[] {
  return Object.keys(values).filter(
    (name) => !sameValue(blankAsNull(fieldOf(loaded, name)), blankAsNull(fieldOf(values, name))),
  );
}

/** Lets a stored value through as it is, so that a rule newer than the row blocks no other edit of it. */
function judgingOnly(touched: string[], schema: z.ZodObject): z.ZodType {
  const untouched = Object.keys(schema.shape).filter((name) => !touched.includes(name));
  return schema.safeExtend(Object.fromEntries(untouched.map((name) => [name, z.any().optional()])));
}

/**
 * A form checked by an object schema whose messages are reason codes or translation keys.
 * With `editing`, `defaultValues` are those of a stored record, and only touched fields are judged.
 */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  { editing = false } = {},
): ZodForm<Input, Output> {
  const [loaded] = useState(defaultValues);
  const form = useForm<Input, unknown, Output>({
    defaultValues: { ...loaded, ...useRestored<object>(FORM_DRAFT) },
    resolver(values, context, options) {
      const judge = editing
        ? judgingOnly(touchedFields(loaded, values), schema as z.ZodType as z.ZodObject)
        : schema;
      return standardSchemaResolver<Input, unknown, Output>(judge as typeof schema)(values, context, options);
    },
  });
  return { ...form, loaded, editing };
}
