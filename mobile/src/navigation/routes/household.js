import { HouseholdScreen } from "@/screens/household/HouseholdScreen";

export const HOUSEHOLD_ROUTES = {
  Household: { component: HouseholdScreen, path: "household" },
};
