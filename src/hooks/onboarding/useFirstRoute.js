import { useNavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";
import { useSelector } from "react-redux";
import { selectIsOnboarded, selectValue } from "../../redux/selectors";

/**
 * The `name` of the route at the bottom of the stack, and the `ref` to give the navigator. Wherever
 * the owner is, a reset then leads to onboarding. A work line that is picked or restored leads to
 * Home.
 */
export default function useFirstRoute() {
  const ref = useNavigationContainerRef();
  const onboarded = useSelector(selectIsOnboarded);
  const hasWorkLine = useSelector((state) => selectValue("workLine")(state) !== null);
  const name = onboarded ? "Home" : "Onboarding";

  useEffect(() => {
    // Onboarding is stored as done when the SIM Picker opens. The owner can still go back from
    // there, so the stack stays until a SIM is picked.
    if (!ref.isReady() || (onboarded && !hasWorkLine)) return;
    const { routes } = ref.getRootState();
    if (routes[0].name !== name || (!onboarded && routes.length > 1))
      ref.resetRoot({ routes: [{ name }] });
  }, [ref, name, onboarded, hasWorkLine]);

  return { ref, name };
}
