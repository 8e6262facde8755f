import {
  fields,
  markDateFault,
  mayChange,
  sessionLogSchema,
  sortedByName,
  type Activity,
  type Day,
  type SessionLog,
} from "@field/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNav, type ScreenProps } from "@/navigation/params";
import {
  DateField,
  FormScreen,
  MultiChoiceField,
  NumberField,
  TextField,
  useZodForm,
  WithRecord,
} from "@/components/ui";
import { useEngine, useUser } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { useToday } from "@/queries/clock";
import { usePlace, type NamedPlace } from "@/queries/places";
import { useRows } from "@/queries/rows";
import { useSave } from "@/queries/save";

export function SessionLogScreen({ route }: ScreenProps<"SessionLog">): ReactElement {
  const { t } = useTranslation();
  const { logId, date } = route.params;
  const user = useUser();
  const query = useRows(["sessionLog", logId, user.role], async (source) => {
    const [log] = logId ? await source.read("sessionLogs", { id: logId }) : [];
    if (logId && !(log && mayChange(user, "sessionLogs", log))) return null;
    return { log, activities: await source.read("activities") };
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
  const { role } = useUser();
  const today = useToday();
  const save = useSave();
  const [id] = useState(() => log?.id ?? engine.newId());
  const day = fields.day
    .refine((value) => value <= today, "date_in_future")
    .refine((value) => markDateFault(role, value, today) !== "date_too_old", "date_too_old");
  const form = useZodForm(
    sessionLogSchema.safeExtend({ date: day }),
    log ?? { ...named.place, date: date ?? today, activities: [] },
    { editing: Boolean(log) },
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
      onSave={async (values, touched) => {
        await save([
          log
            ? { table: "sessionLogs", edit: { id, ...touched } }
            : { table: "sessionLogs", row: { ...values, id } },
        ]);
        navigation.goBack();
      }}
      removal={
        Boolean(log) && {
          label: t("roll.log.remove"),
          title: t("roll.log.removeTitle"),
          async onRemove() {
            await save([{ table: "sessionLogs", remove: { id } }], t("roll.log.removed"));
            navigation.goBack();
          },
        }
      }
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
