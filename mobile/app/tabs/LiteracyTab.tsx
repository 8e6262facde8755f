import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { GroupList } from "@/components/literacy/GroupList";
import { StudentList } from "@/components/literacy/StudentList";
import { Segmented } from "@/components/ui";

const LISTS = ["students", "groups"] as const;

export function LiteracyTab(): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState<(typeof LISTS)[number]>("students");
  const title = t("common.tabs.Literacy");
  const options = LISTS.map((value) => ({ value, label: t(`literacy.${value}.title`) }));
  const switcher = <Segmented label={title} options={options} value={shown} onChange={setShown} />;
  const List = shown === "students" ? StudentList : GroupList;
  return <List title={title} switcher={switcher} />;
}
