import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useAvailableRoutes } from "./routes";
import TabBar, { TAB_BAR_OVERLAP } from "./TabBar";

const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  sceneStyle: { paddingBottom: TAB_BAR_OVERLAP },
};

const TabNavigator = () => {
  const tabRoutes = useAvailableRoutes().filter((route) => route.tab);
  const tabsByName = Object.fromEntries(
    tabRoutes.map(({ name, tab }) => [name, tab]),
  );

  return (
    <Tab.Navigator
      screenOptions={SCREEN_OPTIONS}
      tabBar={(tabBarProps) => (
        <TabBar {...tabBarProps} tabsByName={tabsByName} />
      )}
    >
      {tabRoutes.map(({ name, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;
