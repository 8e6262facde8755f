import { IMPORT_LIMITS, sortedByName, type ImportAction } from "@field/core";
import { RequestError } from "@field/sync";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NeedsConnection } from "@/components/admin/NeedsConnection";
import { ExportCard } from "@/components/imports/ExportCard";
import { ImportProgressCard } from "@/components/imports/ImportProgressCard";
import { ImportRowCard } from "@/components/imports/ImportRowCard";
import { ImportSummary } from "@/components/imports/ImportSummary";
import { fileRefusalText } from "@/components/imports/words";
import { Button, Chips, EmptyState, Field, ListScreen, Notice, Select } from "@/components/ui";
import { errorText } from "@/locales/errors";
import { useFormat } from "@/locales/format";
import { useImportCall, type ImportChoices } from "@/queries/imports";
import { useReach } from "@/queries/reach";
import { useTable } from "@/queries/rows";
import { pickFile } from "@/utils/pickFile";
import type { ScreenProps } from "@/navigation/params";

/** What needs a look comes first. */
const ACTIONS: ImportAction[] = ["refused", "added", "changed", "unchanged"];

export function ImportScreen({ route }: ScreenProps<"ImportStudents">): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const reach = useReach();
  const query = useTable("schools");
  const allSchools = query.data;
  const schools = useMemo(() => {
    const anywhere = reach.everything || reach.registersAnywhere;
    const open = allSchools?.filter(
      ({ id, archived }) => !archived && (anywhere || reach.schoolIds.includes(id)),
    );
    return sortedByName(open ?? [], ({ name }) => name);
  }, [allSchools, reach]);
  const [pickedId, setPickedId] = useState(route.params?.schoolId ?? "");
  const school = schools.length === 1 ? schools[0] : schools.find(({ id }) => id === pickedId);

  const { send, sent, busy, reply, error } = useImportCall();
  const [pickedAction, setPickedAction] = useState<ImportAction>();
  const actions = ACTIONS.filter((action) => reply?.[action]);
  const action = actions.find((shown) => shown === pickedAction) ?? actions[0];
  const rows = reply?.rows.filter((row) => row.action === action);
  const toSave = reply && sent?.dryRun ? reply.added + reply.changed : 0;
  const refusal = fileRefusalText(error instanceof RequestError ? error.reply : null, format);

  async function chooseFile(): Promise<void> {
    const file = await pickFile(IMPORT_LIMITS.bytes);
    if (!file) return;
    setPickedAction(undefined);
    send({ file, dryRun: true, schoolId: school?.id, consent: false, addDuplicates: false });
  }
  const previewWith = (choices: Partial<ImportChoices>): void => {
    if (sent && (sent.dryRun || error)) send({ ...sent, ...choices, dryRun: true });
  };

  const header = (
    <>
      <NeedsConnection message={t("imports.needsConnection")} />
      {schools.length > 1 && (
        <Field label={t("common.school")} hint={t("imports.schoolHint")}>
          <Select
            label={t("common.school")}
            value={school?.id ?? ""}
            options={[
              { value: "", label: t("imports.anySchool") },
              ...schools.map(({ id, name, district }) => ({ value: id, label: `${name}, ${district}` })),
            ]}
            onChange={(id) => {
              setPickedId(id);
              previewWith({ schoolId: id || undefined });
            }}
          />
        </Field>
      )}
      {sent && error && (
        <Notice
          tone="low"
          message={refusal ?? `${errorText(error)} ${sent.dryRun ? "" : t("imports.cutOff")}`.trim()}
        >
          {!refusal && <Button label={t("common.retry")} onPress={() => send(sent)} />}
        </Notice>
      )}
      {sent && reply ? (
        <>
          <ImportSummary sent={sent} reply={reply} onChoose={previewWith} />
          <Button variant="secondary" label={t("imports.chooseAnother")} onPress={chooseFile} />
          <Chips
            label={t("imports.show")}
            value={action}
            onChange={setPickedAction}
            options={actions.map((value) => ({
              value,
              label: `${t(`imports.${sent.dryRun ? "preview" : "result"}.${value}`)}: ${format.count(reply[value])}`,
            }))}
          />
        </>
      ) : (
        <>
          <EmptyState
            icon="document-text"
            title={t("imports.startTitle")}
            message={t("imports.startHelp")}
            action={{ label: t("imports.choose"), onPress: chooseFile }}
          />
          <ExportCard school={schools.length > 1 ? school : undefined} />
        </>
      )}
    </>
  );

  return (
    <ListScreen
      dense
      title={t("imports.title")}
      subtitle={sent?.file.name}
      query={query}
      items={rows}
      keyOf={({ line }) => `${line}`}
      renderItem={(row) => <ImportRowCard row={row} />}
      header={busy && sent ? <ImportProgressCard dryRun={sent.dryRun} /> : allSchools && header}
      footer={
        sent &&
        toSave > 0 && (
          <Button
            label={t("imports.confirm", { count: toSave, rows: format.count(toSave) })}
            onPress={() => send({ ...sent, dryRun: false })}
          />
        )
      }
    />
  );
}
