import { create } from "zustand";
import { defaultAddress } from "@/utils/serverAddress";
import { bestEffort, readJson, writeJson } from "@/utils/storage";

const KEY = "server";

/** The server that the next sign-in goes to. A session keeps its own address, whatever is set here later. */
export const useServer = create<{ address: string }>(() => ({ address: defaultAddress }));

export async function restoreServer(): Promise<void> {
  useServer.setState({ address: (await readJson<string>(KEY)) ?? defaultAddress });
}

export function chooseServer(address: string): void {
  useServer.setState({ address });
  void bestEffort(writeJson(KEY, address));
}
