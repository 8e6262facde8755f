import { shortId, type DeletionRequest } from "@field/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav } from "@/navigation/params";
import { confirm } from "@/stores/confirm";
import { Button, Card, StatusDot, Text } from "@/components/ui";
import { errorText } from "@/locales/errors";
import { useFormat } from "@/locales/format";
import { useAdminCall } from "./useAdminCall";
import { useWhen } from "@/queries/clock";
import { useRows, useTable } from "@/queries/rows";

const TONES = { open: "watch", done: "good", rejected: "muted" } as const;

interface Subject {
  /** Undefined until it is known whose data this is. */
  name: string | undefined;
  detail: string;
  error: unknown;
  retry: () => unknown;
}

/** Whose data a request is about. An admin's phone holds no children, so a student comes from a slice. */
function useSubject({ studentId, status }: DeletionRequest, requesterName: string | undefined): Subject {
  const { t } = useTranslation();
  const format = useFormat();
  const erased = status === "done";
  const { data, error, refetch } = useRows(
    ["deletionSubject", studentId],
    async (source) => {
      const [student] = await source.read("students", { id: studentId ?? [] });
      const [school] = await source.read("schools", { id: student?.schoolId ?? [] });
      return student ? { student, school } : null;
    },
    {
      slice: { studentId: studentId ?? undefined, tables: ["students"] },
      enabled: studentId !== null && !erased,
    },
  );
  if (!studentId)
    return { name: requesterName, detail: t("admin.deletions.ownAccount"), error: null, retry: refetch };
  const id = t("admin.deletions.studentId", { id: shortId(studentId) });
  return {
    name: erased ? t("common.deletedStudent") : data ? format.studentName(data.student) : undefined,
    detail: data?.school ? `${id} · ${data.school.name}` : id,
    error,
    retry: refetch,
  };
}

export function DeletionCard({ request }: { request: DeletionRequest }): ReactElement {
  const { id, status, studentId, requesterId, reason, createdAt } = request;
  const { t } = useTranslation();
  const navigation = useNav();
  const when = useWhen();
  const adminCall = useAdminCall();
  const requester = useTable("users", { id: requesterId }).data?.[0];
  const requesterName = requester && (requester.name || t("common.deletedUser"));
  const { name, detail, error, retry } = useSubject(request, requesterName);

  async function decide(action: "approve" | "reject"): Promise<void> {
    const consequence = action === "reject" ? "rejected" : studentId ? "student" : "account";
    const sure = await confirm({
      title: t(`admin.deletions.${action}.question`, { name }),
      message: t(`admin.deletions.consequences.${consequence}`),
      confirmLabel: t(`admin.deletions.${action}.confirm`),
      destructive: action === "approve",
    });
    if (!sure) return;
    await adminCall(({ admin }) => admin.decide(id, action), t(`admin.deletions.${action}.done`));
  }

  return (
    <Card compact className="gap-2">
      <View>
        <StatusDot tone={TONES[status]} label={t(`common.requestStatuses.${status}`)} />
        <Text variant="heading" weight="bold">
          {name ?? t(error ? "admin.deletions.nameNotLoaded" : "common.loading")}
        </Text>
        <Text variant="label" tone="accent">
          {detail}
        </Text>
      </View>
      {reason ? <Text>{reason}</Text> : null}
      <Text variant="label" tone="muted">
        {t("admin.deletions.askedBy", { name: requesterName ?? "", date: when.date(createdAt) })}
      </Text>
      {name === undefined && Boolean(error) && (
        <>
          <Text variant="label" tone="watch">
            {errorText(error)}
          </Text>
          <Button variant="secondary" label={t("common.retry")} onPress={retry} />
        </>
      )}
      {/* Nobody's data is erased unseen. */}
      {status === "open" && name !== undefined && (
        <View className="flex-row gap-2">
          <Button
            className="flex-1"
            variant="secondary"
            label={t("admin.deletions.reject.button")}
            onPress={() => decide("reject")}
          />
          <Button
            className="flex-1"
            variant="danger"
            label={t("admin.deletions.approve.button")}
            onPress={() => decide("approve")}
          />
        </View>
      )}
      {studentId && name !== undefined && (
        <Button
          variant="quiet"
          label={t("admin.deletions.openStudent")}
          onPress={() => navigation.navigate("StudentReport", { studentId })}
        />
      )}
    </Card>
  );
}
