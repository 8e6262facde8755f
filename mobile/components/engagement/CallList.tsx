import type { CenterEngagement } from "@field/core";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNav } from "@/navigation/params";
import { Sheet } from "@/components/modals/Sheet";
import { CallButton, Notice, RowGroup, Span, Text, Touch } from "@/components/ui";
import { useContacts } from "@/queries/contacts";
import { FLAG_LOOKS, type Concern } from "./words";

/** Which centers need a call, why, and whom to ring. The first `shown` are on the screen itself. */
export function CallList({ toCall, shown }: { toCall: CenterEngagement[]; shown: number }): ReactElement {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  if (toCall.length === 0) return <Notice tone="good" message={t("engagement.calls.none")} />;
  const title = t("engagement.calls.title", { count: toCall.length });
  const reasonOf = ({ flags: [flag], tutorsByFlag }: CenterEngagement): Concern | undefined =>
    flag && { flag, text: t(`engagement.flags.${flag}`), tutors: tutorsByFlag[flag] ?? [] };
  return (
    <View testID="engagement-calls">
      <RowGroup title={title}>
        {toCall.slice(0, shown).map((center) => (
          <CallRow key={center.centerId} center={center} reason={reasonOf(center)} />
        ))}
        {toCall.length > shown && (
          <Touch onPress={() => setShowsAll(true)} className="justify-center px-4">
            <Text variant="label" tone="accent" weight="semibold">
              {t("engagement.calls.more", { count: toCall.length - shown })}
            </Text>
          </Touch>
        )}
      </RowGroup>
      {showsAll && (
        <CallSheet title={title} centers={toCall} reasonOf={reasonOf} onClose={() => setShowsAll(false)} />
      )}
    </View>
  );
}

function CallRow(props: {
  center: CenterEngagement;
  reason?: Concern;
  onOpen?: () => void;
}): ReactElement | null {
  const {
    center: { centerId, name },
    reason,
    onOpen,
  } = props;
  const navigation = useNav();
  const contactsOf = useContacts();
  if (!reason) return null;
  const contacts = contactsOf(centerId, reason.tutors);
  const reachable = contacts.find(({ phone }) => phone);
  const names = [reachable, ...contacts.filter((contact) => contact !== reachable)].flatMap(
    (contact) => contact?.name ?? [],
  );
  function open(): void {
    onOpen?.();
    navigation.navigate("EngagementCenter", { centerId });
  }
  return (
    <View testID="call-row" className="flex-row items-center gap-2 pr-2.5">
      <Touch onPress={open} className="flex-1 justify-center py-3 pl-4">
        <Text weight="semibold">{name}</Text>
        <Text variant="caption" tone="muted">
          <Span tone={FLAG_LOOKS[reason.flag].tone}>{reason.text}</Span>
          {names.length > 0 && ` · ${names.join(", ")}`}
        </Text>
      </Touch>
      {reachable && <CallButton name={reachable.name} phone={reachable.phone} />}
    </View>
  );
}

/** A sheet is not virtualised. */
const MOST_IN_SHEET = 30;

export function CallSheet(props: {
  title: string;
  centers: CenterEngagement[];
  reasonOf: (center: CenterEngagement) => Concern | undefined;
  onClose: () => void;
  children?: ReactNode;
}): ReactElement {
  const { title, centers, reasonOf, onClose, children } = props;
  const { t } = useTranslation();
  return (
    <Sheet visible title={title} onClose={onClose}>
      {children}
      <RowGroup>
        {centers.slice(0, MOST_IN_SHEET).map((center) => (
          <CallRow key={center.centerId} center={center} reason={reasonOf(center)} onOpen={onClose} />
        ))}
      </RowGroup>
      {centers.length > MOST_IN_SHEET && (
        <Text tone="muted">{t("engagement.centers.more", { count: centers.length - MOST_IN_SHEET })}</Text>
      )}
    </Sheet>
  );
}
