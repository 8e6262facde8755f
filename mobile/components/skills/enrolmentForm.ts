// The enrolment form's values, and the edit that they come to.
import { enrolmentSchema, fields, inOrder, type Break, type Enrolment } from "@field/core";
import { z } from "zod";

export const RETURN_KINDS = ["came_back", "mistake"] as const;

const formSchema = enrolmentSchema.safeExtend({
  /** Why a student who had dropped is in the batch again. */
  returnKind: z.enum(RETURN_KINDS).nullable(),
  returnedOn: fields.day,
  clearAbsences: z.boolean(),
});

export type EnrolmentInput = z.input<typeof formSchema>;
export type EnrolmentValues = z.output<typeof formSchema>;

const isReturning = (loaded: Enrolment, { completion }: EnrolmentValues): boolean =>
  loaded.completion === "dropped" && completion !== "dropped";

/** A student who came back keeps the break, so that a period already reported holds still. */
export function newBreakOf(loaded: Enrolment, values: EnrolmentValues): Break | null {
  const cameBack = isReturning(loaded, values) && values.returnKind === "came_back";
  return cameBack && loaded.endedOn ? { droppedOn: loaded.endedOn, returnedOn: values.returnedOn } : null;
}

export function enrolmentFormSchema(loaded: Enrolment): typeof formSchema {
  return formSchema
    .refine((values) => !isReturning(loaded, values) || values.returnKind, {
      error: "skills.enrolment.returnRequired",
      path: ["returnKind"],
    })
    .refine(
      (values) => {
        const added = newBreakOf(loaded, values);
        return inOrder(added?.droppedOn, added?.returnedOn) && inOrder(added?.returnedOn, values.endedOn);
      },
      { error: "breaks_out_of_order", path: ["returnedOn"] },
    );
}
