import { LANGUAGES, type Language } from "@field/core";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Caveats, SettlingNotice } from "@/components/engagement/Caveats";
import { Filters } from "@/components/engagement/Filters";
import { funderPage } from "@/components/reports/funderPage";
import { FunderPreview } from "@/components/reports/FunderPreview";
import { funderTotals } from "@/components/reports/funderTotals";
import { Button, EmptyState, Field, QueryState, Screen, Segmented, Text } from "@/components/ui";
import { useUser } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { useFunderFigures } from "@/queries/reports";
import { printPage } from "@/utils/printPage";

export function FunderReportScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useUser();
  const [language, setLanguage] = useState<Language>(format.language);
  const query = useFunderFigures();
  const { data, choice } = query;
  const { range, program, skillClass } = choice;
  const totals = useMemo(() => data && funderTotals(data), [data]);
  const countedOn = data?.entries[0]?.asOf;
  const report =
    data && program && countedOn && totals?.centerCount
      ? { ...data, program, classTitle: skillClass?.title, range, role, countedOn }
      : null;
  const fileName = `report-${range ? `${range.from}-to-${range.to}` : countedOn}-${language}`;
  return (
    <Screen
      title={t("reports.funder.title")}
      subtitle={range && format.range(range)}
      toolbar={<Filters choice={choice} />}
      onRefresh={query.refetch}
      footer={
        report && (
          <Button
            icon="document-text-outline"
            label={t("reports.funder.print")}
            onPress={() => printPage(fileName, funderPage(report, language))}
          />
        )
      }
    >
      <Caveats query={query} />
      <QueryState query={query}>
        {() =>
          report && totals ? (
            <>
              <FunderPreview {...totals} />
              <Field label={t("reports.funder.language")}>
                <Segmented
                  label={t("reports.funder.language")}
                  options={LANGUAGES.map((value) => ({
                    value,
                    label: t(`reports.funder.languages.${value}`),
                  }))}
                  value={language}
                  onChange={setLanguage}
                />
              </Field>
              {range && <SettlingNotice range={range} asOf={report.countedOn} centers={report.entries} />}
              <Text variant="caption" tone="muted">
                {t("reports.funder.help")}
              </Text>
            </>
          ) : (
            <EmptyState
              icon="document-text-outline"
              title={t("reports.funder.none")}
              message={t("reports.funder.noneHelp")}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
