import { batchTags } from "@field/core";
import type { RowSource } from "@field/sync";
import { useFormat, type Format } from "@/locales/format";
import { useRows } from "./rows";

/** By id, for the batches at these centers, or at all. */
export async function readBatchNames(
  source: RowSource,
  format: Format,
  centerId?: readonly string[],
): Promise<Map<string, string>> {
  const batches = await source.read("batches", { centerId });
  const titles = new Map((await source.read("skillClasses")).map(({ id, title }) => [id, title]));
  const tags = batchTags(batches);
  return new Map(
    batches.map(({ id, classId }) => [id, format.batchName(titles.get(classId) ?? "", tags.get(id))]),
  );
}

/** Each batch's name as it is shown everywhere, such as "Digital basics · Morning". Undefined until read. */
export function useBatchNames(): Map<string, string> | undefined {
  const format = useFormat();
  return useRows(["batchNames", format.language], (source) => readBatchNames(source, format), {
    keepPrevious: true,
  }).data;
}
