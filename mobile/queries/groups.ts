import {
  activeGroups,
  canServeAs,
  currentMembers,
  firstHeldDay,
  groupReport,
  groupSizes,
  inSubject,
  isHeadOffice,
  latestLevels,
  membershipsToJoin,
  scopedIds,
  sortedByName,
  staffOfGroup,
  stepsOf,
  type Candidate,
  type Day,
  type Group,
  type GroupMember,
  type GroupReport,
  type Level,
  type RowSets,
  type School,
  type StaffMember,
  type Step,
  type Student,
} from "@field/core";
import type { RowChange, RowSource } from "@field/sync";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useEngine, useUser } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { useToday } from "./clock";
import { readGroupNames } from "./groupNames";
import { useRows, useTable, type RowsQuery } from "./rows";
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

/** Those named on the group who still do the job. */
async function readGroupStaff(
  source: RowSource,
  groups: readonly Group[],
): Promise<(group: Group) => GroupStaff> {
  const users = await source.read("users", { id: groups.flatMap(staffOfGroup) });
  const byId = new Map(users.map((user) => [user.id, user]));
  return ({ schoolId, tutorId, volunteerIds }) => {
    const tutor = byId.get(tutorId ?? "");
    return {
      tutor: tutor && canServeAs("tutor", tutor, schoolId) ? tutor : null,
      volunteers: volunteerIds
        .flatMap((id) => byId.get(id) ?? [])
        .filter((user) => canServeAs("volunteer", user, schoolId)),
    };
  };
}

interface GroupStaff {
  tutor: StaffMember | null;
  volunteers: StaffMember[];
}

export interface GroupSummary extends GroupStaff {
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
      const staffOf = await readGroupStaff(source, groups);
      const summaries = groups.map((group) => ({
        group,
        ...staffOf(group),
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

export interface GroupDetail extends GroupStaff {
  group: Group;
  level?: Level;
  school?: School;
  levels: Level[];
  /** In the group's subject. */
  steps: Step[];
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
      const steps = inSubject(stepsOf(assessments, levels), group.subject);
      const latest = latestLevels(steps);
      const staffOf = await readGroupStaff(source, [group]);
      return {
        group,
        ...staffOf(group),
        levels,
        steps,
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

/** Null when the group is out of the user's reach. */
export function useGroupReport(groupId: string): RowsQuery<(GroupReport & { group: Group }) | null> {
  const today = useToday();
  const range = { from: firstHeldDay(today), to: today };
  const own = useRows(
    ["groupReport", groupId, today],
    async (source) => {
      const [group] = await source.read("groups", { id: groupId });
      if (!group) return null;
      return {
        group,
        ...(await readMemberRows(source, groupId)),
        attendance: await source.read("attendance", { groupId, date: range }),
        cohorts: await readCohorts(source, "literacy_numeracy"),
      };
    },
    { slice: { groupId, ...range, tables: ["students", "groupMembers", "assessments", "attendance"] } },
  );
  // Which group a step belongs to depends on where else the child has been, which a group's slice does not hold.
  const schoolId = useTable("groups", { id: groupId }).data?.[0]?.schoolId;
  const school = useRows(
    ["schoolMemberships", schoolId],
    async (source) => {
      const groups = await source.read("groups", { schoolId });
      return { groups, groupMembers: await source.read("groupMembers", { groupId: idsOf(groups) }) };
    },
    { slice: { schoolId, tables: ["groupMembers"] }, enabled: schoolId !== undefined },
  );
  const [rows, around] = [own.data, school.data];
  return {
    data: useMemo(
      () =>
        rows && around && { ...groupReport(rows.group, { ...rows, ...around }, today), group: rows.group },
      [rows, around, today],
    ),
    error: own.error ?? school.error,
    refetch: () => Promise.all([own.refetch(), school.refetch()]),
  };
}

/** The groups that are not archived, by name. Left out, `schoolId` means every school. */
export function useGroupChoices(schoolId: string | [] | undefined): { id: string; name: string }[] {
  const format = useFormat();
  const { data } = useRows(["groupChoices", schoolId, format.language], async (source) => {
    const groups = (await source.read("groups", { schoolId })).filter(({ archived }) => !archived);
    const names = await readGroupNames(source, format, groups);
    return sortedByName(
      [...names].map(([id, name]) => ({ id, name })),
      ({ name }) => name,
    );
  });
  return data ?? [];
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

export const leavingChanges = (ended: readonly GroupMember[]): RowChange[] =>
  ended.map(({ id, leftAt }) => ({ table: "groupMembers", edit: { id, leftAt } }));

/** Puts students in a group, and ends their other membership of its subject in the same save. */
export function useJoinGroup(): (group: Group, studentIds: string[], day?: Day) => Promise<void> {
  const { t } = useTranslation();
  const engine = useEngine();
  const save = useSave();
  return async (group, studentIds, day = engine.today()) => {
    // Read now, not from the screen, so that a repeated tap finds nothing left to do.
    const known = {
      groups: await engine.read("groups"),
      memberships: await engine.read("groupMembers", { studentId: studentIds }),
    };
    const { ended, begun } = membershipsToJoin(group, studentIds, known, day);
    await save(
      [...leavingChanges(ended), ...begun.map((row): RowChange => ({ table: "groupMembers", row }))],
      t("literacy.group.joined", { count: studentIds.length, group: group.name }),
    );
  };
}
