import {
  firstHeldDay,
  isHeadOffice,
  lastDays,
  notSeenLately,
  slippingStudents,
  type Day,
  type SlippingRows,
  type SlippingStudent,
} from "@field/core";
import type { RowSource } from "@field/sync";
import { useMemo } from "react";
import { useEngine, useUser } from "@/contexts/services";
import { useToday } from "./clock";
import { ENGAGEMENT_PATH, useEngagementChoice } from "./engagement";
import { useServerFigures } from "./figures";
import { useRows, type RowsQuery } from "./rows";

/** Most students came in the last few days, and their older marks need not be read. */
const FIRST_LOOK_DAYS = 5;

async function readCandidates(
  source: RowSource,
  { centerId, classIds, today }: { centerId?: string; classIds: string[]; today: Day },
): Promise<Omit<SlippingRows, "followUps">> {
  const archived = new Set((await source.read("centers")).filter((row) => row.archived).map(({ id }) => id));
  const batches = (await source.read("batches", { centerId })).filter(
    (batch) => batch.endDate >= today && classIds.includes(batch.classId) && !archived.has(batch.centerId),
  );
  const batchId = batches.map(({ id }) => id);
  const enrolments = notSeenLately(
    await source.read("enrolments", { batchId }),
    await source.read("attendance", { batchId, date: lastDays(today, FIRST_LOOK_DAYS) }),
    today,
  );
  const studentId = enrolments.map((enrolment) => enrolment.studentId);
  return {
    batches,
    enrolments,
    students: await source.read("students", { id: studentId }),
    marks: await source.read("attendance", { studentId }),
  };
}

/** Field staff get it from the phone's store, offline too. Head office asks the server, and keeps no copy. */
export function useSlipping({ centerId, classId }: { centerId?: string; classId?: string } = {}): RowsQuery<
  SlippingStudent[]
> {
  const engine = useEngine();
  const today = useToday();
  const asksServer = isHeadOffice(useUser().role);
  const { params, classes } = useEngagementChoice({ period: "all_time", classId: classId ?? null });
  const fromServer = useServerFigures<SlippingStudent[]>(
    `${ENGAGEMENT_PATH}/slipping`,
    { ...params, centerId },
    { enabled: asksServer && params !== null },
  );

  const classIds = classId ? [classId] : classes.map(({ id }) => id);
  const enabled = !asksServer && params !== null;
  const candidates = useRows(
    ["slipping", centerId, classIds, today],
    (source) => readCandidates(source, { centerId, classIds, today }),
    { enabled },
  );
  // Read apart, so that recording one does not read the marks again.
  const followUps = useRows(
    ["followUps", today],
    (source) => source.read("followUps", { date: { from: firstHeldDay(today) } }),
    { enabled },
  );
  const data = useMemo(
    () =>
      candidates.data &&
      followUps.data &&
      slippingStudents({ ...candidates.data, followUps: followUps.data }, today),
    [candidates.data, followUps.data, today],
  );
  if (asksServer) return fromServer;
  return {
    data,
    error: candidates.error ?? followUps.error,
    refetch: () => Promise.all([engine.sync(), candidates.refetch(), followUps.refetch()]),
  };
}
