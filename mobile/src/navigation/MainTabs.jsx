import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { useNotificationEffects } from "@/hooks/notifications/useNotificationEffects";
import { usePhotoPickerRecovery } from "@/hooks/usePhotoPicker";
import { FridgeScreen } from "@/screens/fridge/FridgeScreen";
import { RecipesScreen } from "@/screens/recipes/RecipesScreen";
import { ShareScreen } from "@/screens/sharing/ShareScreen";
import { ShoppingScreen } from "@/screens/shopping/ShoppingScreen";

import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator();

export const TAB_PATHS = { Fridge: "", Recipes: "recipes", Shopping: "shopping", Share: "share" };

export function MainTabs() {
  usePhotoPickerRecovery();
  return (
    <>
      <NotificationEffects />
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Fridge" component={FridgeScreen} />
        <Tabs.Screen name="Recipes" component={RecipesScreen} />
        <Tabs.Screen name="Shopping" component={ShoppingScreen} />
        <Tabs.Screen name="Share" component={ShareScreen} />
      </Tabs.Navigator>
    </>
  );
}

/** A component of its own, so that the data it watches does not re-render the tabs. */
function NotificationEffects() {
  useNotificationEffects();
  return null;
}
