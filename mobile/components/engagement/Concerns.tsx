import type { EngagementSummary } from "@field/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { CallButton, Icon, RowGroup, Text } from "@/components/ui";
import { useContacts, type Contact } from "@/queries/contacts";
import { FLAG_LOOKS, useWords, type Concern } from "./words";

/** Every flag and gap of a center or batch, and whom to ring about them. With none it draws nothing. */
export function Concerns({
  summary,
  centerId,
}: {
  summary: EngagementSummary;
  centerId: string;
}): ReactElement | null {
  const concerns = useWords().concerns(summary);
  const contactsOf = useContacts();
  if (concerns.length === 0) return null;
  // Those that concern the same people are said together, with one button for each person.
  const groups = new Map<string, { concerns: Concern[]; contacts: Contact[] }>();
  for (const concern of concerns) {
    const contacts =
      summary.flags.includes(concern.flag) || concern.tutors.length > 0
        ? contactsOf(centerId, concern.tutors)
        : [];
    const key = contacts.map(({ userId }) => userId).join();
    groups.set(key, { contacts, concerns: [...(groups.get(key)?.concerns ?? []), concern] });
  }
  return (
    <View testID="engagement-concerns">
      <RowGroup>
        {[...groups].map(([key, group]) => (
          <View key={key} className="gap-2 px-4 py-3">
            {group.concerns.map(({ flag, text }) => (
              <View key={text} className="flex-row gap-2">
                <Icon name={FLAG_LOOKS[flag].icon} tone={FLAG_LOOKS[flag].tone} size={20} />
                <Text variant="label" tone={FLAG_LOOKS[flag].tone} className="flex-1">
                  {text}
                </Text>
              </View>
            ))}
            {group.contacts.map(({ userId, name, phone }) => (
              <View key={userId} className="flex-row items-center gap-3 pl-7">
                <Text weight="semibold" className="flex-1">
                  {name}
                </Text>
                <CallButton name={name} phone={phone} />
              </View>
            ))}
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
