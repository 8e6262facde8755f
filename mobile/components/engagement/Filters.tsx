import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Sheet } from "@/components/modals/Sheet";
import { Chips, Field, Icon, Touch } from "@/components/ui";
import { useFormat } from "@/locales/format";
import type { EngagementChoice } from "@/queries/engagement";
import { useEngagementFilter } from "@/stores/engagementFilter";
import { PeriodChips } from "./PeriodChips";

const choose = useEngagementFilter.setState;

/** The period chips; with `choice`, the class filter stands ahead of them. */
export function Filters({ choice }: { choice?: EngagementChoice }): ReactElement {
  const period = useEngagementFilter((filter) => filter.period);
  return (
    <View className="-my-1">
      <PeriodChips
        value={period}
        onChange={(chosen) => choose({ period: chosen })}
        before={choice && <ClassFilter {...choice} />}
      />
    </View>
  );
}

function ClassFilter({ programs, program, classes, skillClass }: EngagementChoice): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const [label, all] = [t("engagement.filter.class"), t("engagement.filter.allClasses")];
  return (
    <>
      <Touch
        aria-label={`${label}: ${skillClass?.title ?? all}`}
        onPress={() => setOpen(true)}
        className="py-1"
      >
        <View
          className={`grow items-center justify-center rounded-xl ${skillClass ? "bg-accent" : "bg-raised"}`}
        >
          <Icon
            name={skillClass ? "funnel" : "funnel-outline"}
            size={18}
            tone={skillClass ? "onAccent" : "ink"}
          />
        </View>
      </Touch>
      <Sheet visible={open} title={t("engagement.filter.title")} onClose={() => setOpen(false)}>
        {programs.length > 1 && (
          <Field label={t("engagement.filter.program")}>
            <Chips
              label={t("engagement.filter.program")}
              options={programs.map((row) => ({ value: row.id, label: format.label(row) }))}
              value={program?.id}
              onChange={(programId) => choose({ programId, classId: null })}
            />
          </Field>
        )}
        <Field label={label}>
          <Chips
            label={label}
            options={[
              { value: "", label: all },
              ...classes.map(({ id, title }) => ({ value: id, label: title })),
            ]}
            value={skillClass?.id ?? ""}
            onChange={(classId) => {
              setOpen(false);
              choose({ classId: classId || null });
            }}
          />
        </Field>
      </Sheet>
    </>
  );
}
