import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "./Screen";
import { EmptyState, QueryState, type Loadable } from "./States";

interface Props<Data> {
  /** Of the screen that stands in until there is a record. */
  title: string;
  /** Answers null when the record is not there. */
  query: Loadable<Data | null>;
  children: (data: Data) => ReactNode;
}

/** Draws a whole screen from one record, or says why there is none. */
export function WithRecord<Data>({ title, query, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data) return children(query.data);
  const missing = (): ReactElement => (
    <EmptyState
      icon="help-circle-outline"
      title={t("skills.batch.gone")}
      message={t("skills.batch.goneHelp")}
    />
  );
  return (
    <Screen title={title}>
      <QueryState query={query}>{missing}</QueryState>
    </Screen>
  );
}
