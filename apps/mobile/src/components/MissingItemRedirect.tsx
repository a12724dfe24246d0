import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { showToast } from "../state/toastStore";

/** Returns to Home with `message`. For a link to something that has been deleted. */
export function MissingItemRedirect({ message }: { message: string }): null {
  const navigation = useNavigation();
  useEffect(() => {
    showToast({ kind: "error", message });
    // On a cold start the navigator accepts actions only after its own effects have run.
    const timer = setTimeout(() => navigation.dispatch(StackActions.popTo("Home")));
    return () => clearTimeout(timer);
  }, [navigation, message]);
  return null;
}
