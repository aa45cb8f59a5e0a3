import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { shallow } from "zustand/shallow";

import { useServices } from "@/contexts/ServicesContext";

/** Opens the screen that a tapped notification names in its data, as `{ route, params }`. */
export function useNotificationRouting() {
  const { notifications } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    function openRoute(data) {
      // A newer server may name a screen that this version of the app lacks.
      if (navigation.getState().routeNames.includes(data?.route)) {
        navigation.navigate(data.route, data.params, { pop: data.route === "Tabs" });
      }
    }
    return notifications.subscribeToTaps(openRoute);
  }, [notifications, navigation]);

  useEffect(() => {
    function isForAnotherScreen(data) {
      const { name, params } = navigation.getState().routes.at(-1);
      return name !== data?.route || !shallow(params, data.params);
    }
    return notifications.showForegroundNotifications(isForAnotherScreen);
  }, [notifications, navigation]);
}
