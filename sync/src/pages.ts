import { unpackPage, type PullReply } from "@field/core";
import type { Connection } from "./connection";
import { RequestError } from "./errors";
import { isObject, TRANSFER_TIMEOUT_MS } from "./http";
import type { QueryParams } from "./types";

/** One page of a pull or a slice. */
export async function fetchPage(
  connection: Connection,
  path: string,
  query: QueryParams,
): Promise<PullReply> {
  const { columns, ...page } = await connection.fetch<PullReply>({
    method: "GET",
    path,
    params: { ...query, columns: true },
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  const { changes, removed, user, cursor, serverTime } = page;
  const isPage = [changes, removed, user].every(isObject) && Date.parse(cursor) && Date.parse(serverTime);
  if (!isPage) throw new RequestError("garbled");
  return columns ? { ...page, changes: unpackPage(columns) } : page;
}
