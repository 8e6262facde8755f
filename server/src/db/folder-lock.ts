import { once } from "node:events";
import { readFile, rm, writeFile } from "node:fs/promises";
import { connect, createServer, type AddressInfo } from "node:net";
import { join } from "node:path";

const LOOPBACK = "127.0.0.1";

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK);
  return once(socket, "connect")
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/**
 * Two embedded databases on one folder lose rows. The lock file names a loopback port that its holder keeps
 * open: unlike a process id or a heartbeat, that ends the moment the holder is killed and holds while it is busy.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const file = join(folder, "server.lock");
  const refusal = new Error(
    `Another server is using DATA_DIR (${folder}). Stop it, or choose another folder.`,
  );
  const holderPort = await readFile(file, "utf8").then(Number, () => null);
  if (holderPort && (await isListening(holderPort))) throw refusal;
  if (holderPort !== null) await rm(file, { force: true });

  const beacon = createServer((socket) => socket.destroy())
    .listen(0, LOOPBACK)
    .unref();
  await once(beacon, "listening");
  try {
    await writeFile(file, String((beacon.address() as AddressInfo).port), { flag: "wx" });
  } catch (error) {
    beacon.close();
    throw (error as NodeJS.ErrnoException).code === "EEXIST" ? refusal : error;
  }
  return async () => {
    await rm(file, { force: true });
    beacon.close();
  };
}
