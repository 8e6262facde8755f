import {
  firstHeldDay,
  isHeadOffice,
  rangeOfPeriod,
  sortedByName,
  type BatchRows,
  type CenterEngagement,
  type DayRange,
  type Program,
  type SkillClass,
} from "@field/core";
import type { QueryParams, RowSource } from "@field/sync";
import { useEffect, useMemo } from "react";
import { useEngine, useSyncStatus, useUser } from "@/contexts/services";
import { AppError } from "@/locales/errors";
import { useEngagementFilter, type FilterChoice } from "@/stores/engagementFilter";
import { useToday } from "./clock";
import { useServerFigures, type ServerFigures } from "./figures";
import { useRows, useTable, type RowsQuery } from "./rows";

export const ENGAGEMENT_PATH = "/engagement";

export interface EngagementChoice {
  /** Null is all time. */
  range: DayRange | null;
  programs: Program[];
  program: Program | undefined;
  classes: SkillClass[];
  skillClass: SkillClass | undefined;
  /** Null until the phone knows its programs. */
  params: QueryParams | null;
}

/** The remembered filter, as it applies today. A program or class that this phone does not know is ignored. */
export function useEngagementChoice(overrides?: Partial<FilterChoice>): EngagementChoice {
  const { period, programId, classId } = { ...useEngagementFilter(), ...overrides };
  const today = useToday();
  const allPrograms = useTable("programs").data;
  const allClasses = useTable("skillClasses").data;
  return useMemo(() => {
    const range = rangeOfPeriod(period, today);
    const classesOf = (id?: string): SkillClass[] => allClasses?.filter((row) => row.programId === id) ?? [];
    const programs = (allPrograms ?? [])
      .filter(({ code }) => code === "skills")
      .sort((a, b) => Number(b.active) - Number(a.active) || classesOf(b.id).length - classesOf(a.id).length);
    const program = programs.find(({ id }) => id === programId) ?? programs[0];
    const classes = sortedByName(classesOf(program?.id), ({ title }) => title);
    const skillClass = classes.find(({ id }) => id === classId);
    const params =
      program && allClasses ? { programId: program.id, classId: skillClass?.id, ...range } : null;
    return { range, programs, program, classes, skillClass, params };
  }, [period, programId, classId, today, allPrograms, allClasses]);
}

export interface Engagement<Data> extends ServerFigures<Data> {
  choice: EngagementChoice;
}

function useFiguresOf(choice: EngagementChoice): Engagement<CenterEngagement[]> {
  const engine = useEngine();
  const { failure } = useSyncStatus();
  const { params } = choice;
  const figures = useServerFigures<CenterEngagement[]>(ENGAGEMENT_PATH, params ?? {}, {
    enabled: params !== null,
  });
  return {
    ...figures,
    choice,
    error: params || !failure ? figures.error : new AppError(failure),
    // The sync sends this phone's own marks; the figures then refresh again by themselves.
    refetch: () => Promise.all([engine.sync(), params && figures.refetch()]),
  };
}

/** All time and every class, whatever filter is remembered. */
export const useWholeProgram = (): Engagement<CenterEngagement[]> =>
  useFiguresOf(useEngagementChoice({ period: "all_time", classId: null }));

export function useProgramEngagement(): Engagement<CenterEngagement[]> {
  const figures = useFiguresOf(useEngagementChoice());
  const { range, program, skillClass } = figures.choice;
  const isLoaded = figures.data !== undefined;
  useEffect(() => {
    const loaded = { programId: program?.id ?? null, classId: skillClass?.id ?? null };
    if (isLoaded) useEngagementFilter.setState({ lastLoaded: { ...loaded, period: range ?? "all_time" } });
  }, [isLoaded, range, program, skillClass]);
  return figures;
}

/** `data` is null for a center out of reach. In a large organisation its batches come in a request of their own. */
export function useCenterEngagement(centerId: string): Engagement<CenterEngagement | null> & {
  centers: CenterEngagement[];
  withBatches: RowsQuery<CenterEngagement>;
} {
  const program = useProgramEngagement();
  const listed = program.data && (program.data.find((center) => center.centerId === centerId) ?? null);
  const lacksBatches = Boolean(listed && !listed.batches);
  const own = useServerFigures<CenterEngagement[]>(
    ENGAGEMENT_PATH,
    { ...program.choice.params, centerId },
    { enabled: lacksBatches },
  );
  const fetched = lacksBatches ? own.data?.[0] : undefined;
  const { error, updatedAt, isFetching } = fetched ? own : program;
  const refetch = (): Promise<unknown> => Promise.all([program.refetch(), lacksBatches && own.refetch()]);
  return {
    choice: program.choice,
    centers: program.data ?? [],
    data: fetched ?? listed,
    error,
    updatedAt,
    isFetching,
    refetch,
    withBatches: lacksBatches
      ? { data: fetched, error: own.error, refetch }
      : { data: listed ?? undefined, error, refetch },
  };
}

const EARLIEST_DAY = "1900-01-01";

/** A batch's rows. Field staff get the days that the phone holds (`partial`) until the whole period arrives. */
export function useBatchRows(
  batchId: string,
  range: DayRange | null,
): RowsQuery<BatchRows> & { partial: boolean } {
  const { role } = useUser();
  const firstHeld = firstHeldDay(useToday());
  const read = async (source: RowSource): Promise<BatchRows> => {
    const enrolments = await source.read("enrolments", { batchId });
    const students = await source.read("students", { id: enrolments.map(({ studentId }) => studentId) });
    return { enrolments, students, marks: await source.read("attendance", { batchId }) };
  };
  // Always up to today, since absences in a row are counted back from the latest mark.
  const from = range && range.from >= firstHeld ? firstHeld : EARLIEST_DAY;
  const whole = useRows(["batchRows", batchId], read, {
    slice: { batchId, from, tables: ["students", "enrolments", "attendance"] },
  });
  const fallsBack = from === EARLIEST_DAY && !isHeadOffice(role) && (!whole.data || Boolean(whole.error));
  const held = useRows(["batchRows", batchId], read, { enabled: fallsBack });
  return fallsBack ? { ...held, refetch: whole.refetch, partial: true } : { ...whole, partial: false };
}
