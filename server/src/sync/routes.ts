import {
  endingAt,
  fields,
  inOrder,
  isHeadOffice,
  LIMITS,
  packMarks,
  packPage,
  TABLE_NAMES,
  type PullReply,
} from "@field/core";
import { z } from "zod";
import type { Context } from "../context";
import { ApiError, type Api } from "../http/api";
import { beginHistory, historyQuery } from "./history";
import { pull } from "./pull";
import { push } from "./push/push";
import { slice } from "./slice";
import { listSyncs } from "./staff-syncs";

// An item needs only an id to be answered; whatever else is wrong with it is its own result.
const pushBody = z.object({
  items: z.array(
    z.object({
      id: z.string().regex(/^[!-~]{1,64}$/, "An item's id is 1 to 64 printable ASCII characters"),
      table: z
        .unknown()
        .optional()
        .describe(TABLE_NAMES.filter((table) => table !== "users").join(", ")),
      op: z.unknown().optional().describe("insert, update or delete"),
      payload: z.unknown().optional().describe("The row, or its key and the fields that change"),
      changed: z.unknown().optional().describe("The fields that the person changed"),
    }),
  ),
  afterRestore: z.boolean().optional(),
});

const paging = {
  page: z.string().max(600).optional(),
  compact: z.stringbool().optional(),
  packed: z.stringbool().optional().describe("Send marks by roll, in `marks`"),
  columns: z.stringbool().optional().describe("Send all rows by column, in `columns`, and marks without ids"),
};

const pullQuery = historyQuery.extend({
  erasedSince: fields.instant.optional(),
  since: fields.instant.optional(),
  pending: z.coerce.number().int().min(0).max(1e9).optional(),
  ...paging,
});

const SUBJECTS = ["schoolId", "groupId", "batchId", "studentId", "q"] as const;
const tableName = `(${TABLE_NAMES.join("|")})`;
const sliceQuery = z
  .object({
    schoolId: fields.id,
    groupId: fields.id,
    batchId: fields.id,
    studentId: fields.id,
    q: fields.label,
    from: fields.day,
    to: fields.day,
    tables: z.string().regex(new RegExp(`^${tableName}(,${tableName})*$`), "unknown_table"),
    ...paging,
  })
  .partial()
  .refine(
    (query) => SUBJECTS.filter((name) => query[name]).length === 1,
    `Give exactly one of ${SUBJECTS.join(", ")}`,
  )
  .refine(({ from, to }) => inOrder(from, to), endingAt("to"));

function asAsked({ packed, columns }: { packed?: boolean; columns?: boolean }, page: PullReply): PullReply {
  if (columns && Object.keys(page.changes).length > 0)
    return { ...page, changes: {}, columns: packPage(page.changes) };
  const { attendance, ...changes } = page.changes;
  return packed && attendance ? { ...page, changes, marks: packMarks(attendance) } : page;
}

export function syncRoutes(api: Api, context: Context): void {
  api.addHook("onReady", () => beginHistory(context));

  api.post(
    "/sync/push",
    {
      bodyLimit: LIMITS.pushBytes,
      schema: {
        summary: "Write rows, and get a result for each item",
        querystring: historyQuery,
        body: pushBody,
      },
      async preValidation({ body }) {
        if (Array.isArray(body?.items) && body.items.length > LIMITS.pushItems) {
          throw new ApiError(413, "too_many_items", { limit: LIMITS.pushItems });
        }
      },
    },
    ({ user, signIn, query: { history }, body: { items, afterRestore } }) =>
      push(context, user, items, { signIn, history, afterRestore }),
  );

  api.get(
    "/sync/pull",
    { schema: { summary: "Get the rows that changed since a cursor", querystring: pullQuery } },
    async ({ user, signIn, query }) =>
      asAsked(query, await pull(context, { userId: user.id, signIn }, query)),
  );

  api.get(
    "/sync/slice",
    {
      schema: {
        summary: "Get the rows of one school, group, batch, student or search",
        querystring: sliceQuery,
      },
    },
    async ({ user, query }) => asAsked(query, await slice(context, user.id, query)),
  );

  api.get("/sync/staff", { schema: { summary: "When each member of staff last synced" } }, ({ user }) => {
    if (user.role !== "coordinator" && !isHeadOffice(user.role)) throw new ApiError(403, "role_not_allowed");
    return listSyncs(context);
  });
}
