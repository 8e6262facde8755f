import { isHeadOffice, scopedIds, sortedByName, teachesAt, type StaffMember } from "@field/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/modals/Sheet";
import { LastSynced } from "@/components/sync/LastSynced";
import { QueryState, Row, RowGroup, Text } from "@/components/ui";
import { useFormat } from "@/locales/format";
import { readBatchNames } from "@/queries/batchNames";
import { useToday } from "@/queries/clock";
import { useRows, type RowsQuery } from "@/queries/rows";

interface Assignment {
  id: string;
  icon: "people" | "laptop";
  name: string;
  placeName: string | undefined;
}

const worksAtSchool = (user: StaffMember, schoolId: string): boolean =>
  user.status !== "disabled" && !isHeadOffice(user.role) && scopedIds(user, "schoolId").includes(schoolId);

/** The groups and unfinished batches that someone has now, and will not have `after` a change. */
function useLostAssignments(user: StaffMember, after: StaffMember): RowsQuery<Assignment[]> {
  const format = useFormat();
  const today = useToday();
  return useRows(["lostAssignments", user, after, today, format.language], async (source) => {
    const groups = (await source.read("groups"))
      .filter(
        ({ archived, tutorId, volunteerIds }) => !archived && [tutorId, ...volunteerIds].includes(user.id),
      )
      .filter(({ schoolId }) => worksAtSchool(user, schoolId) && !worksAtSchool(after, schoolId));
    const batches = (await source.read("batches"))
      .filter(({ endDate, tutorIds }) => endDate >= today && tutorIds.includes(user.id))
      .filter(({ centerId }) => teachesAt(user, centerId) && !teachesAt(after, centerId));
    const centerIds = batches.map(({ centerId }) => centerId);
    const batchNames = await readBatchNames(source, format, centerIds);
    const places = [
      ...(await source.read("schools", { id: groups.map(({ schoolId }) => schoolId) })),
      ...(await source.read("centers", { id: centerIds })),
    ];
    const placeNames = new Map(places.map(({ id, name }) => [id, name]));
    const lost: Assignment[] = [
      ...groups.map(({ id, name, schoolId }) => ({
        id,
        icon: "people" as const,
        name,
        placeName: placeNames.get(schoolId),
      })),
      ...batches.map(({ id, centerId }) => ({
        id,
        icon: "laptop" as const,
        name: batchNames.get(id) ?? "",
        placeName: placeNames.get(centerId),
      })),
    ];
    return sortedByName(lost, ({ name }) => name);
  });
}

interface Props {
  title: string;
  user: StaffMember;
  /** The user as the change would leave them. */
  after: StaffMember;
  /** The button that makes the change. */
  footer: ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

/** Shown before someone loses access: when their phone last synced, and what will need another person. */
export function HandoverSheet({ user, after, children, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useLostAssignments(user, after);
  return (
    <Sheet visible {...sheet}>
      <QueryState query={query}>
        {(lost) =>
          lost.length > 0 && (
            <>
              <Text>{t("admin.users.handover", { name: user.name })}</Text>
              <RowGroup>
                {lost.map(({ id, icon, name, placeName }) => (
                  <Row key={id} icon={icon} title={name} detail={placeName} />
                ))}
              </RowGroup>
            </>
          )
        }
      </QueryState>
      <LastSynced user={user} />
      {children}
    </Sheet>
  );
}
