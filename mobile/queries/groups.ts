import {
  activeGroups,
  currentMembers,
  groupReport,
  groupSizes,
  inSubject,
  isHeadOffice,
  latestLevels,
  membershipsToJoin,
  reportRange,
  scopedIds,
  sortedByName,
  stepsOf,
  type Candidate,
  type Group,
  type GroupMember,
  type GroupReport,
  type Level,
  type RowSets,
  type School,
  type Student,
} from "@field/core";
import type { RowSource } from "@field/sync";
import { useTranslation } from "react-i18next";
import { useEngine, useUser } from "@/contexts/services";
import { useToday } from "./clock";
import { useRows, type RowsQuery } from "./rows";
import { useSave } from "./save";
import { readCohorts } from "./students";

const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id);

/** The schools that the user works in, by name; for head office, all. */
export function useOwnSchools(): School[] | undefined {
  const user = useUser();
  const id = isHeadOffice(user.role) ? undefined : scopedIds(user, "schoolId");
  return useRows(["ownSchools", id], async (source) =>
    sortedByName(await source.read("schools", { id }), ({ name }) => name),
  ).data;
}

export interface GroupSummary {
  group: Group;
  level?: Level;
  size: number;
}

/** By subject, level and name, with archived groups last. Head office must name a school. */
export function useGroupSummaries(schoolId: string | undefined, enabled: boolean): RowsQuery<GroupSummary[]> {
  return useRows(
    ["groupSummaries", schoolId],
    async (source) => {
      const groups = await source.read("groups", { schoolId });
      const levels = await source.read("levels");
      const memberships = await source.read("groupMembers", { groupId: idsOf(groups) });
      const sizes = groupSizes(
        memberships,
        await source.read("students", { status: ["dropped", "deleted"] }),
      );
      const summaries = groups.map((group) => ({
        group,
        level: levels.find(({ id }) => id === group.levelId),
        size: sizes.get(group.id) ?? 0,
      }));
      return sortedByName(
        summaries,
        ({ group, level }) => `${Number(group.archived)} ${group.subject} ${level?.order} ${group.name}`,
      );
    },
    { slice: { schoolId, tables: ["students", "groupMembers"] }, enabled },
  );
}

async function readMemberRows(
  source: RowSource,
  groupId: string,
): Promise<Pick<RowSets, "groupMembers" | "students" | "assessments" | "levels">> {
  const groupMembers = await source.read("groupMembers", { groupId });
  const ids = groupMembers.map(({ studentId }) => studentId);
  return {
    groupMembers,
    students: await source.read("students", { id: ids }),
    assessments: await source.read("assessments", { studentId: ids }),
    levels: await source.read("levels"),
  };
}

export interface GroupDetail {
  group: Group;
  level?: Level;
  school?: School;
  memberships: GroupMember[];
  members: { student: Student; level: Level | null }[];
}

/** Null when the group is out of the user's reach. */
export function useGroupDetail(groupId: string): RowsQuery<GroupDetail | null> {
  return useRows(
    ["groupDetail", groupId],
    async (source) => {
      const [group] = await source.read("groups", { id: groupId });
      if (!group) return null;
      const { groupMembers, students, assessments, levels } = await readMemberRows(source, groupId);
      const latest = latestLevels(inSubject(stepsOf(assessments, levels), group.subject));
      return {
        group,
        level: levels.find(({ id }) => id === group.levelId),
        school: (await source.read("schools", { id: group.schoolId }))[0],
        memberships: groupMembers,
        members: currentMembers(groupMembers, students).map((student) => ({
          student,
          level: latest.get(student.id) ?? null,
        })),
      };
    },
    { slice: { groupId, tables: ["students", "groupMembers", "assessments"] } },
  );
}

export function useGroupReport(groupId: string): RowsQuery<(GroupReport & { group: Group }) | null> {
  const today = useToday();
  const range = reportRange(today);
  return useRows(
    ["groupReport", groupId, today],
    async (source) => {
      const [group] = await source.read("groups", { id: groupId });
      if (!group) return null;
      const rows = {
        ...(await readMemberRows(source, groupId)),
        attendance: await source.read("attendance", { groupId, date: range }),
        cohorts: await readCohorts(source, "literacy_numeracy"),
      };
      return { ...groupReport(group, rows, today), group };
    },
    { slice: { groupId, ...range, tables: ["students", "groupMembers", "assessments", "attendance"] } },
  );
}

/** The active students of a group's school who are not in it, by name. */
export function useCandidates(groupId: string): RowsQuery<{ group: Group; candidates: Candidate[] } | null> {
  return useRows(["candidates", groupId], async (source) => {
    const [group] = await source.read("groups", { id: groupId });
    if (!group) return null;
    const students = await source.read("students", { schoolId: group.schoolId });
    const studentId = idsOf(students);
    const steps = stepsOf(await source.read("assessments", { studentId }), await source.read("levels"));
    const latest = latestLevels(inSubject(steps, group.subject));
    const memberships = await source.read("groupMembers", { studentId });
    const placed = activeGroups(group.subject, await source.read("groups"), memberships);
    const candidates = sortedByName(students, ({ name }) => name)
      .filter(({ id, status }) => status === "active" && placed.get(id)?.id !== groupId)
      .map((student) => ({
        student,
        level: latest.get(student.id) ?? null,
        group: placed.get(student.id) ?? null,
      }));
    return { group, candidates };
  });
}

/** Puts students in a group, and ends their other membership of its subject in the same save. */
export function useJoinGroup(): (group: Group, studentIds: string[]) => Promise<void> {
  const { t } = useTranslation();
  const engine = useEngine();
  const save = useSave();
  return async (group, studentIds) => {
    // Read now, not from the screen, so that a repeated tap finds nothing left to do.
    const held = {
      groups: await engine.read("groups"),
      memberships: await engine.read("groupMembers", { studentId: studentIds }),
    };
    const rows = membershipsToJoin(group, studentIds, held, engine.today());
    await save(
      rows.map((row) => ({ table: "groupMembers", row })),
      t("literacy.group.joined", { count: studentIds.length, group: group.name }),
    );
  };
}
