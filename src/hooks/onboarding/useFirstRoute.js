import { useNavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";
import { useSelector } from "react-redux";
import { selectIsOnboarded, selectValue } from "../../redux/selectors";

/**
 * The route at the bottom of the stack, and the `ref` through which it follows storage: wherever the
 * owner is, a reset leads to onboarding, and a work line that is picked or restored leads out of it.
 */
export default function useFirstRoute() {
  const ref = useNavigationContainerRef();
  const onboarded = useSelector(selectIsOnboarded);
  const hasWorkLine = useSelector((state) => selectValue("workLine")(state) !== null);
  const name = onboarded ? "Home" : "Onboarding";

  useEffect(() => {
    // Onboarding counts as done at its last step, from which the owner can still go back.
    if (!ref.isReady() || (onboarded && !hasWorkLine)) return;
    const { routes } = ref.getRootState();
    if (routes[0].name !== name || (!onboarded && routes.length > 1))
      ref.resetRoot({ routes: [{ name }] });
  }, [ref, name, onboarded, hasWorkLine]);

  return { ref, name };
}
