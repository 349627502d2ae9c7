import { size, space, typeScale } from "@cubeslip/design-tokens";
import { Tabs } from "expo-router/js-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/shared/theme";
import { Icon } from "@/shared/ui";

const TABS = [
  { route: "index", title: "Home", icon: "home" },
  { route: "history", title: "History", icon: "time" },
  { route: "dashboard", title: "Dashboard", icon: "stats-chart" },
  { route: "settings", title: "Settings", icon: "settings" },
] as const;

export function MainTabs() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.page },
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        // As in the systems' own tab bars: four enlarged labels would not fit.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: typeScale.caption,
        tabBarStyle: {
          height: size.tabBar + insets.bottom,
          paddingTop: space.xs,
          borderTopColor: colors.hairline,
          backgroundColor: colors.card,
        },
      }}
    >
      {TABS.map(({ route, title, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) =>
              focused ? (
                <Icon name={icon} color="accent" />
              ) : (
                <Icon name={`${icon}-outline`} color="muted" />
              ),
          }}
        />
      ))}
    </Tabs>
  );
}
