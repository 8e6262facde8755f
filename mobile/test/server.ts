import { fork } from "node:child_process";
import { once } from "node:events";
import { signIn, type Backend } from "../../server/test/client";

/** The real server on an empty database, with its first admin signed in. */
export async function startServer() {
  const child = fork(require.resolve("./server-process.mts"), {
    execArgv: ["--import", "tsx"],
    serialization: "advanced",
  });
  await once(child, "message");
  const waiting = [];
  child.on("message", ({ id, result }: any) => waiting[id](result));
  const call = (method, ...args) =>
    new Promise<any>((resolve) =>
      child.send({ id: waiting.push(resolve) - 1, method, args }, () => undefined),
    );
  const backend: Backend = {
    now: () => Date.now(),
    codeFor: (email) => call("codeFor", email),
    async request(method, path, { token, body, headers: given } = {}) {
      // Android compresses such a body on its way out; here it stays as it is.
      const { "Content-Encoding": _gzip, ...headers } = given ?? {};
      const reply = await call("request", method, path, { token, body, headers });
      return ArrayBuffer.isView(reply.body)
        ? { ...reply, body: Buffer.from(reply.body as Uint8Array) }
        : reply;
    },
  };
  return { ...backend, admin: await signIn(backend), close: () => child.kill() };
}
