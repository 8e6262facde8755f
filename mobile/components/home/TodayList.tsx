import { mayWrite, placeIdOf } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNav } from "@/app/navigation/params";
import { Button, ErrorState, Notice, Row, RowGroup, SectionTitle, Text } from "@/components/ui";
import { useUser } from "@/contexts/services";
import { inOneLine } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { useMarkedPlaceIds, usePlacesMeetingOn } from "@/queries/places";
import { useTable } from "@/queries/rows";

// A coordinator may have a hundred, and the program tiles must stay within reach.
const FIRST_SHOWN = 4;
const MORE_SHOWN = 20;

/** Today's groups and batches whose attendance is not marked yet. */
export function TodayList(): ReactElement | null {
  return mayWrite(useUser().role, "attendance") ? <UnmarkedPlaces /> : null;
}

function UnmarkedPlaces(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNav();
  const user = useUser();
  const today = useToday();
  const meeting = usePlacesMeetingOn(today);
  const marked = useMarkedPlaceIds(today);
  const staff = useTable("users").data;
  const [shown, setShown] = useState(FIRST_SHOWN);
  const failed = [meeting, marked].find(({ error }) => error);
  if (failed) return <ErrorState error={failed.error} onRetry={failed.refetch} />;
  if (!meeting.data?.length || !marked.data) return null;

  const markedIds = new Set(marked.data);
  const unmarked = meeting.data.filter(({ place }) => !markedIds.has(placeIdOf(place)));
  if (unmarked.length === 0) return <Notice tone="good" message={t("roll.today.done")} />;
  const namesOf = (ids: string[]): string =>
    ids.includes(user.id)
      ? ""
      : (staff ?? []).flatMap(({ id, name }) => (ids.includes(id) ? name : [])).join(", ");
  return (
    <>
      <SectionTitle title={t("roll.today.title")} detail={t("roll.today.left", { count: unmarked.length })} />
      <RowGroup>
        {unmarked.slice(0, shown).map(({ place, name, site, batch, staffIds }) => (
          <Row
            key={placeIdOf(place)}
            icon={batch ? "construct" : "book"}
            title={name}
            onPress={() => navigation.navigate("Attendance", place)}
          >
            <Text variant="label" tone="accent">
              {inOneLine([site, namesOf(staffIds)])}
            </Text>
          </Row>
        ))}
      </RowGroup>
      {unmarked.length > shown && (
        <Button
          variant="quiet"
          label={t("skills.showMore", { count: Math.min(MORE_SHOWN, unmarked.length - shown) })}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </>
  );
}
