import { fields, invitationSchema, userChangeSchema } from "@field/core";
import { z } from "zod";
import type { Context } from "../context";
import { ApiError, type Api } from "../http/api";
import { historyQuery as querystring, joinHistory } from "../sync/history";
import { decideRequest, repeatErasure } from "./deletion";
import { changeUser, inviteUser, requireUser } from "./users";

const params = z.object({ id: fields.id });
const erasure = z.union([z.strictObject({ studentId: fields.id }), z.strictObject({ userId: fields.id })]);

export function adminRoutes(parent: Api, context: Context): void {
  parent.register(async (api: Api) => {
    api.addHook("onRequest", async ({ user }) => {
      if (user.role !== "admin") throw new ApiError(403, "role_not_allowed");
    });
    joinHistory(api, context);
    userRoutes(api, context);
    api.post(
      "/admin/erasures",
      { schema: { summary: "Repeat an approved deletion that a restore undid", querystring, body: erasure } },
      async ({ body }) => {
        await repeatErasure(context, body);
        return body;
      },
    );
    await api.register(async (decisions: Api) => decisionRoutes(decisions, context));
  });
}

function userRoutes(api: Api, context: Context): void {
  api.post(
    "/admin/users",
    { schema: { summary: "Invite a member of staff", querystring, body: invitationSchema } },
    async ({ body }) => {
      const user = await inviteUser(context, body);
      if (user.status === "invited") await context.sendInvitation?.(user);
      return user;
    },
  );

  api.patch(
    "/admin/users/:id",
    {
      schema: {
        summary: "Change a user, or the email of an invitation",
        params,
        querystring,
        body: userChangeSchema,
      },
    },
    async ({ params: { id }, query, body }) => {
      const { email } = await requireUser(context.db, id);
      // Only a phone that follows the history sends a change again. Any other `updatedAt` is just the user's own.
      const user = await changeUser(context, id, query.history ? body : { ...body, updatedAt: undefined });
      if (user.email !== email) await context.sendInvitation?.(user);
      return user;
    },
  );
}

function decisionRoutes(api: Api, context: Context): void {
  // A decision has no body, though many clients name a type for every POST.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser("*", { parseAs: "buffer" }, (_request, _body, done) => done(null));

  for (const [action, status] of [
    ["approve", "done"],
    ["reject", "rejected"],
  ] as const) {
    api.post(
      `/admin/deletion-requests/:id/${action}`,
      { schema: { summary: `Mark a deletion request ${status}`, params, querystring } },
      async ({ params: { id } }) => ({ id, status, ...(await decideRequest(context, id, status)) }),
    );
  }
}
