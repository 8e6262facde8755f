import {
  BYTE_ORDER_MARK,
  compareText,
  type DayRange,
  type SessionLog,
  type CenterEngagement,
  type ChildrenReport,
} from "@field/core";
import type { QueryParams, SliceRequest } from "@field/sync";
import { useMemo } from "react";
import { useEngine } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { shareFile } from "@/utils/shareFile";
import { useProgramEngagement } from "./engagement";
import { useServerFigures } from "./figures";
import { useRows, type RowsQuery } from "./rows";

export interface FunderFigures {
  entries: CenterEngagement[];
  children: ChildrenReport;
}

/** Engagement's own entries, for its chosen period and class, with the children behind them. */
export function useFunderFigures(): Omit<ReturnType<typeof useProgramEngagement>, "data"> & {
  data: FunderFigures | undefined;
} {
  const engagement = useProgramEngagement();
  const { params } = engagement.choice;
  const children = useServerFigures<ChildrenReport>("/reports/children", params ?? {}, {
    enabled: params !== null,
  });
  const data = useMemo(
    () => engagement.data && children.data && { entries: engagement.data, children: children.data },
    [engagement.data, children.data],
  );
  return {
    ...engagement,
    data,
    updatedAt: data && [engagement.updatedAt, children.updatedAt].sort()[0],
    error: engagement.error ?? children.error,
    isFetching: engagement.isFetching || children.isFetching,
    refetch: () => Promise.all([engagement.refetch(), params && children.refetch()]),
  };
}

/** Gives the function that fetches a CSV from the server, in the app's language, and shares it. */
export function useShareServerCsv(): (fileName: string, path: string, params: QueryParams) => Promise<void> {
  const engine = useEngine();
  const { language } = useFormat();
  return async (fileName, path, params) => {
    const csv = await engine.api.getText(path, { ...params, language });
    await shareFile(fileName, BYTE_ORDER_MARK + csv, "text/csv");
  };
}

/** A group's or batch's, oldest first. Days that the phone does not hold need a connection. */
export function useSessionLogs(
  place: Pick<SliceRequest, "groupId" | "batchId">,
  range: DayRange | undefined,
): RowsQuery<SessionLog[]> {
  return useRows(
    ["sessionLogs", place, range],
    async (source) =>
      (await source.read("sessionLogs", { ...place, date: range })).sort((a, b) =>
        compareText(a.date, b.date),
      ),
    { slice: { ...place, ...range, tables: ["sessionLogs"] }, enabled: Boolean(range) },
  );
}
