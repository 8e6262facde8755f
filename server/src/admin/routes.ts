import { fields, invitationSchema, userChangeSchema } from "@field/core";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import type { Context } from "../context";
import { ApiError, type Api } from "../http/api";
import { decideRequest } from "./deletion";
import { changeUser, inviteUser } from "./users";

const params = z.object({ id: fields.id });

async function onRequest({ user }: FastifyRequest): Promise<void> {
  if (user.role !== "admin") throw new ApiError(403, "role_not_allowed");
}

export function adminRoutes(api: Api, context: Context): void {
  api.post(
    "/admin/users",
    { onRequest, schema: { summary: "Invite a member of staff", body: invitationSchema } },
    ({ body }) => inviteUser(context, body),
  );

  api.patch(
    "/admin/users/:id",
    {
      onRequest,
      schema: { summary: "Change a name, role, status or Scopes", params, body: userChangeSchema },
    },
    (request) => changeUser(context, request.params.id, request.body),
  );

  api.register(async (decisions: Api) => decisionRoutes(decisions, context));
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
      { onRequest, schema: { summary: `Mark a deletion request ${status}`, params } },
      async ({ params: { id } }) => {
        await decideRequest(context, id, status);
        return { id, status };
      },
    );
  }
}
