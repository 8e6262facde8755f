import { fields, mayMerge } from "@field/core";
import { z } from "zod";
import type { Context } from "../context";
import { ApiError, type Api } from "../http/api";
import { mergeStudents } from "./merge";

export function mergeRoutes(api: Api, context: Context): void {
  api.post(
    "/students/:id/merge",
    {
      schema: {
        summary: "Merge this record of a child into another, for good",
        params: z.object({ id: fields.id }),
        body: z.object({ into: fields.id }),
      },
    },
    async ({ user, params: { id }, body: { into } }) => {
      if (!mayMerge(user.role)) throw new ApiError(403, "role_not_allowed");
      if (id === into) throw new ApiError(400, "same_student");
      await mergeStudents(context, user, id, into);
      return { id: into };
    },
  );
}
