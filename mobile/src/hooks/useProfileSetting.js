import { useFeedback } from "@/contexts/FeedbackContext";
import { useProfile } from "@/contexts/ProfileContext";

import { useUpdateProfileMutation } from "./queries/profile";

/** Like `useState` for one profile field. A new value shows at once and reverts if saving fails. */
export function useProfileSetting(fieldName) {
  const profile = useProfile();
  const { showError } = useFeedback();
  // Unlike a callback passed to `mutate`, this one also runs after the screen has closed.
  const { mutate, isPending, variables } = useUpdateProfileMutation({ onError: showError });
  const value = isPending ? variables[fieldName] : profile[fieldName];
  return [value, (newValue) => mutate({ [fieldName]: newValue })];
}
