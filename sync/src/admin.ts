// The admin's calls do not pass through the Outbox, so they are kept with the sent work here.
import type { HistoryMark, User } from "@field/core";
import type { Connection } from "./connection";
import { isRefusal } from "./errors";
import type { Local } from "./local";
import { isAfterRestore, isRestored } from "./restore";
import type { AdminCall } from "./sent";
import type { AdminCalls } from "./types";

type Call = Omit<AdminCall, "id" | "table">;

/** Sends a call, and keeps the one that `repeatOf` gives. */
async function send<Reply>(
  local: Local,
  connection: Connection,
  { method, path, json }: Call,
  repeatOf: (reply: Reply) => AdminCall,
): Promise<Reply> {
  const { store, sent, clock } = local;
  const params = { history: store.notes.history };
  const reply = await connection.fetch<Reply & { history: HistoryMark }>({ method, path, json, params });
  await local.inTurn(() =>
    store.transaction(async () => {
      await sent.add([repeatOf(reply)], clock.notBeforeLastSync());
      await store.note({ history: reply.history });
    }),
  );
  return reply;
}

export function adminCalls(
  local: Local,
  connection: Connection,
  newId: () => string,
  exchange: <Result>(call: () => Promise<Result>) => Promise<Result>,
): AdminCalls {
  const call = <Reply>(first: Call, repeatOf: (reply: Reply) => Call): Promise<Reply> =>
    exchange(() =>
      send<Reply>(local, connection, first, (reply) => ({ id: newId(), table: "admin", ...repeatOf(reply) })),
    );
  return {
    invite({ id = newId(), ...invitation }) {
      const first: Call = { method: "POST", path: "/admin/users", json: { id, ...invitation }, userId: id };
      return call<User>(first, () => first);
    },
    changeUser(userId, change) {
      const first: Call = { method: "PATCH", path: `/admin/users/${userId}`, json: change, userId };
      return call<User>(first, ({ updatedAt }) => ({ ...first, json: { ...change, updatedAt } }));
    },
    async decide(requestId, decision) {
      const first: Call = {
        method: "POST",
        path: `/admin/deletion-requests/${requestId}/${decision}`,
        json: {},
      };
      // The request itself may be lost, so an approval is repeated by whom it erased.
      const { userId } = await call<{ studentId?: string; userId?: string }>(
        first,
        ({ studentId, userId }) =>
          decision === "reject"
            ? first
            : { method: "POST", path: "/admin/erasures", json: studentId ? { studentId } : { userId } },
      );
      if (userId) await local.inTurn(() => local.sent.removeCallsAbout(userId));
    },
  };
}

/** After a restore. One that is refused may be waiting for another phone's work, such as a registration. */
export async function repeatAdminCalls(local: Local, connection: Connection): Promise<void> {
  for (const call of await local.inTurn(() => local.sent.dueCalls())) {
    try {
      await send(local, connection, call, () => call);
    } catch (error) {
      if (!isRefusal(error) || isRestored(error)) throw error;
      if (!isAfterRestore(local)) await local.inTurn(() => local.sent.remove([call]));
    }
  }
}
