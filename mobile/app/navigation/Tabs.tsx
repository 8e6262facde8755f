import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { enableScreens } from "react-native-screens";
import { Icon, Text, Touch } from "@/components/ui";
import { useProgramsInReach } from "@/queries/reach";
import { HomeTab } from "../tabs/HomeTab";
import { LiteracyTab } from "../tabs/LiteracyTab";
import { MoreTab } from "../tabs/MoreTab";
import { SkillsTab } from "../tabs/SkillsTab";
import type { TabParams } from "@/navigation/params";

// As on a phone: hidden tabs leave the page, and so the keyboard's path.
if (Platform.OS === "web") enableScreens();

const Tab = createBottomTabNavigator<TabParams>();

const ICONS = { Home: "home", Literacy: "book", Skills: "construct", More: "grid" } as const;

export function Tabs(): ReactElement {
  const programs = useProgramsInReach();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeTab} />
      {programs.includes("literacy_numeracy") && <Tab.Screen name="Literacy" component={LiteracyTab} />}
      {programs.includes("skills") && <Tab.Screen name="Skills" component={SkillsTab} />}
      <Tab.Screen name="More" component={MoreTab} />
    </Tab.Navigator>
  );
}

/** The library's own bar has a fixed height, which clips Hindi and large text. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="border-t border-line bg-page" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-2xl flex-row self-center">
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const selected = index === state.index;
          const tone = selected ? "accent" : "muted";
          const label = t(`common.tabs.${name}`);
          return (
            <Touch
              key={route.key}
              role="tab"
              aria-selected={selected}
              aria-label={label}
              onPress={() => navigation.navigate(name)}
              className="flex-1 items-center pb-1 pt-2"
            >
              <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} size={24} tone={tone} />
              <Text
                variant="caption"
                tone={tone}
                weight={selected ? "bold" : "medium"}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}
