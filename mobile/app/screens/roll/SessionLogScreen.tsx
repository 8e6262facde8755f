import { sessionLogSchema, sortedByName, type Activity, type Day, type SessionLog } from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNav, type ScreenProps } from "@/app/navigation/params";
import {
  DateField,
  FormScreen,
  MultiChoiceField,
  NumberField,
  TextField,
  useZodForm,
  WithRecord,
} from "@/components/ui";
import { useEngine } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { usePlace, type NamedPlace } from "@/queries/places";
import { useRows } from "@/queries/rows";
import { useSave } from "@/queries/save";

export function SessionLogScreen({ route }: ScreenProps<"SessionLog">): ReactElement {
  const { t } = useTranslation();
  const { logId, date } = route.params;
  const query = useRows(["sessionLog", logId], async (source) => {
    const [log] = logId ? await source.read("sessionLogs", { id: logId }) : [];
    return logId && !log ? null : { log, activities: await source.read("activities") };
  });
  return (
    <WithRecord title={t("roll.log.title")} query={usePlace(route.params)}>
      {(named) => (
        <WithRecord title={t("roll.log.title")} query={query}>
          {(rows) => <SessionLogForm named={named} date={date} {...rows} />}
        </WithRecord>
      )}
    </WithRecord>
  );
}

function SessionLogForm(props: {
  named: NamedPlace;
  date?: Day;
  log?: SessionLog;
  activities: Activity[];
}): ReactElement {
  const { named, date, log, activities } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNav();
  const engine = useEngine();
  const today = useToday();
  const save = useSave();
  const [id] = useState(() => log?.id ?? engine.newId());
  const form = useZodForm(
    sessionLogSchema.refine((fields) => fields.date <= today, { error: "date_in_future", path: ["date"] }),
    log ?? { ...named.place, date: date ?? today, activities: [] },
  );
  const { control } = form;
  const options = activities
    .filter((activity) => !activity.archived || log?.activities.includes(activity.id))
    .map((activity) => ({ value: activity.id, label: format.label(activity) }));
  return (
    <FormScreen
      title={t("roll.log.title")}
      subtitle={`${named.name} · ${named.site}`}
      form={form}
      onSave={async (fields) => {
        await save([{ table: "sessionLogs", row: { ...fields, id } }]);
        navigation.goBack();
      }}
    >
      <DateField control={control} name="date" label={t("common.date")} max={today} />
      <NumberField
        control={control}
        name="minutes"
        label={t("roll.log.minutes")}
        hint={t("roll.log.minutesHint")}
      />
      <MultiChoiceField
        control={control}
        name="activities"
        label={t("roll.log.activities")}
        options={sortedByName(options, ({ label }) => label)}
      />
      <TextField
        control={control}
        name="notes"
        label={t("roll.log.notes")}
        hint={t("roll.log.notesHint")}
        multiline
      />
    </FormScreen>
  );
}
