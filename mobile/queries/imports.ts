import type { ImportProgress, ImportReply } from "@field/core";
import { RequestError } from "@field/sync";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useEngine } from "@/contexts/services";
import type { PickedFile } from "@/utils/pickFile";

const PROGRESS_EVERY_MS = 1500;

export interface ImportChoices {
  schoolId?: string;
  consent: boolean;
  addDuplicates: boolean;
}

export interface ImportSend extends ImportChoices {
  file: PickedFile;
  dryRun: boolean;
}

export interface ImportCall {
  send: (send: ImportSend) => void;
  /** The latest send, and how it ended. */
  sent?: ImportSend;
  busy: boolean;
  reply?: ImportReply;
  error: Error | null;
}

export function useImportCall(): ImportCall {
  const engine = useEngine();
  async function upload({ file, addDuplicates, ...params }: ImportSend): Promise<ImportReply> {
    if (!file.bytes) throw new RequestError("refused", 413, { error: "body_too_large" });
    // The file may name a school or a group that is still in the Outbox.
    if (engine.status.pending > 0) await engine.sync();
    const query = { ...params, duplicates: addDuplicates ? "add" : undefined };
    const reply = await engine.api.postBytes<ImportReply>("/imports/students", query, file.bytes);
    if (!params.dryRun) void engine.sync();
    return reply;
  }
  // The file and the reply list children, so neither outlives the screen.
  const call = useMutation({ mutationFn: upload, gcTime: 0, networkMode: "always" });
  return {
    send: call.mutate,
    sent: call.variables,
    busy: call.isPending,
    reply: call.data,
    error: call.error,
  };
}

/** Asks the server again and again, for as long as it is shown. */
export function useImportProgress(): ImportProgress | undefined {
  const { api } = useEngine();
  return useQuery({
    queryKey: ["importProgress"],
    queryFn: () => api.get<ImportProgress>("/imports/progress"),
    refetchInterval: PROGRESS_EVERY_MS,
    gcTime: 0,
  }).data;
}
