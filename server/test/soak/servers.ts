// Two API processes on one database, all on loopback.
import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { freePort } from "../postgres";

const SCRIPT = fileURLToPath(new URL("../../../sync/test/api-process.ts", import.meta.url));

export class ApiProcess {
  /** Whether the load balancer sends it new requests. */
  inService = true;
  private child: ChildProcess;

  private constructor(
    private readonly databaseUrl: string,
    /** Its connections' `application_name`. */
    readonly name: string,
    readonly port: number,
  ) {}

  static async start(databaseUrl: string, name: string) {
    const api = new ApiProcess(databaseUrl, name, await freePort());
    await api.launch();
    return api;
  }

  async launch() {
    this.child = fork(SCRIPT, [`${this.databaseUrl}?application_name=${this.name}`, String(this.port)], {
      execArgv: ["--import", "tsx", "--no-warnings"],
      stdio: ["ignore", "ignore", "inherit", "ipc"],
    });
    await once(this.child, "message", { signal: AbortSignal.timeout(120_000) });
  }

  signal(name: NodeJS.Signals) {
    this.child.kill(name);
  }

  /** Its exit code. A pool that has lost a connection never closes, so only a whole one gives 0. */
  async stop() {
    this.signal("SIGTERM");
    const [code] = await once(this.child, "exit", { signal: AbortSignal.timeout(60_000) });
    return code;
  }
}
