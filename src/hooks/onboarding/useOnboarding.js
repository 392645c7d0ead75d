import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useSelector } from "react-redux";
import { ONBOARDING_STEPS } from "../../constants/onboarding";
import { selectPhone } from "../../redux/selectors";
import { askFor, openSettings } from "../../redux/thunks/access";
import { finishOnboarding } from "../../redux/thunks/appData";
import useAction from "../app/useAction";
import useBackButton from "../app/useBackButton";

export default function useOnboarding(onDone) {
  const phone = useSelector(selectPhone);
  const [{ index, asked }, setPlace] = useState({ index: 0, asked: false });
  const { run, busy, error } = useAction(index);

  const step = ONBOARDING_STEPS[index];
  const missing = Object.keys(step.needs).filter((name) => !phone[name]);

  const goTo = (place) => setPlace({ index: place, asked: false });
  const back = index > 0 ? () => goTo(index - 1) : null;
  // The last step is the SIM Picker, a screen of its own. While it is in front, Back belongs to it.
  useBackButton(useIsFocused() ? back : null);

  const next = () =>
    index < ONBOARDING_STEPS.length - 1 ? goTo(index + 1) : run(finishOnboarding(), { onDone });

  async function request() {
    const { done, result: granted } = await run(askFor(missing));
    if (granted) await next();
    else if (done) setPlace((place) => ({ ...place, asked: place.index === index }));
  }

  return {
    step,
    index,
    satisfied: missing.length === 0,
    refusals: asked ? missing.map((name) => step.needs[name]) : [],
    request,
    next,
    back,
    openSettings: () => run(openSettings(step.settings)),
    busy,
    error,
  };
}
