import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useAvailableRoutes } from "./routes";
import TabBar from "./TabBar";

const Tab = createBottomTabNavigator();

const TabNavigator = () => {
  const tabRoutes = useAvailableRoutes().filter((route) => route.tab);
  const tabsByName = Object.fromEntries(
    tabRoutes.map(({ name, tab }) => [name, tab]),
  );

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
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
