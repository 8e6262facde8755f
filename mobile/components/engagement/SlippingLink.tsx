import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNav } from "@/navigation/params";
import { Row } from "@/components/ui";
import { useFormat } from "@/locales/format";

interface Props {
  /** Left out while it is not known. */
  count?: number;
  centerId?: string;
  classId?: string;
  /** One row among others, in place of a card of its own. */
  inGroup?: boolean;
}

export function SlippingLink({ count, inGroup, ...within }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNav();
  const title =
    count === undefined
      ? t("engagement.slipping.title")
      : count === 0
        ? t("engagement.slipping.none")
        : t("engagement.slipping.count", { count, total: format.count(count) });
  return (
    <Row
      standalone={!inGroup}
      icon="walk"
      tone={count ? "watch" : "muted"}
      title={title}
      onPress={() => navigation.navigate("Slipping", within)}
    />
  );
}
