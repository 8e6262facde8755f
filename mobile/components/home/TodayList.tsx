import { mayWrite, placeIdOf } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNav } from "@/navigation/params";
import { Button, ErrorState, Notice, Row, RowGroup, SectionTitle, Text } from "@/components/ui";
import { useSyncStatus, useUser } from "@/contexts/services";
import { inOneLine } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { useTable } from "@/queries/rows";
import { useBatchesToClose, useRollProgress } from "@/queries/today";

// A coordinator may have a hundred, and the program tiles must stay within reach.
const FIRST_SHOWN = 4;
const MORE_SHOWN = 20;

/** Today's rolls that have students still unmarked, then the ended batches that are still to close. */
export function TodayList(): ReactElement {
  const { role } = useUser();
  return (
    <>
      {mayWrite(role, "attendance") && <RollsToMark />}
      {mayWrite(role, "enrolments") && <BatchesToClose />}
    </>
  );
}

function RollsToMark(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNav();
  const user = useUser();
  const { downloaded } = useSyncStatus();
  const { data: rolls, error, refetch } = useRollProgress(useToday());
  const staff = useTable("users").data ?? [];
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!rolls?.length) return null;

  const unfinished = rolls.filter(({ marked, total }) => marked < total);
  if (unfinished.length === 0)
    return downloaded ? <Notice tone="good" message={t("roll.today.done")} /> : null;
  const namesOf = (ids: string[]): string =>
    ids.includes(user.id)
      ? ""
      : staff
          .flatMap(({ id, name, status }) => (ids.includes(id) && status !== "disabled" ? name : []))
          .join(", ");
  return (
    <>
      <SectionTitle
        title={t("roll.today.title")}
        detail={t("roll.today.left", { count: unfinished.length })}
      />
      <FirstFew
        rows={unfinished.map(({ place, name, site, batch, staffIds, marked, total }) => (
          <Row
            key={placeIdOf(place)}
            icon={batch ? "construct" : "book"}
            title={name}
            onPress={() => navigation.navigate("Attendance", place)}
          >
            <Text variant="label" tone="accent">
              {inOneLine([site, namesOf(staffIds)])}
            </Text>
            {marked > 0 && (
              <Text variant="label" tone="watch">
                {t("roll.today.progress", { marked, total })}
              </Text>
            )}
          </Row>
        ))}
      />
    </>
  );
}

function BatchesToClose(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNav();
  const batches = useBatchesToClose(useToday()).data;
  if (!batches?.length) return null;
  return (
    <>
      <SectionTitle title={t("skills.close.prompt")} />
      <FirstFew
        rows={batches.map(({ batch, name, site, open }) => (
          <Row
            key={batch.id}
            icon="flag"
            tone="watch"
            title={name}
            detail={inOneLine([site, t("skills.close.open", { count: open })])}
            onPress={() => navigation.navigate("CloseBatch", { batchId: batch.id })}
          />
        ))}
      />
    </>
  );
}

function FirstFew({ rows }: { rows: ReactElement[] }): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <>
      <RowGroup>{rows.slice(0, shown)}</RowGroup>
      {rows.length > shown && (
        <Button
          variant="quiet"
          label={t("skills.showMore", { count: Math.min(MORE_SHOWN, rows.length - shown) })}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </>
  );
}
