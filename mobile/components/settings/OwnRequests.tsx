import { compareText, shortId, type DeletionRequest } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row, RowGroup, Tag } from "@/components/ui";
import { useUser } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { useWhen } from "@/queries/clock";
import { useRows } from "@/queries/rows";

const TONES = { open: "watch", done: "good", rejected: "muted" } as const;

/** The deletion requests that this user has made, and what became of them. */
export function OwnRequests(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const when = useWhen();
  const { id } = useUser();
  const { data } = useRows(["ownRequests", id], async (source) => {
    const requests = (await source.read("deletionRequests")).filter((request) => request.requesterId === id);
    const students = await source.read("students", {
      id: requests.flatMap((request) => request.studentId ?? []),
    });
    return { requests: requests.sort((a, b) => compareText(b.createdAt, a.createdAt)), students };
  });
  function whose({ studentId }: DeletionRequest): string {
    if (!studentId) return t("settings.deletion.myAccount");
    const student = data?.students.find((row) => row.id === studentId);
    return student ? format.studentName(student) : `${t("common.student")} ${shortId(studentId)}`;
  }
  return (
    <RowGroup title={t("settings.deletion.yours")}>
      {data?.requests.map((request) => (
        <Row
          key={request.id}
          title={whose(request)}
          detail={when.date(request.createdAt)}
          right={<Tag tone={TONES[request.status]} label={t(`common.requestStatuses.${request.status}`)} />}
        />
      ))}
    </RowGroup>
  );
}
