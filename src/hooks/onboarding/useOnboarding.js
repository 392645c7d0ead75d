import { useState } from "react";
import { useSelector } from "react-redux";
import { ONBOARDING_STEPS } from "../../constants/onboarding";
import { selectPhone, selectValue } from "../../redux/selectors";
import { askFor, openSettings } from "../../redux/thunks/access";
import { finishOnboarding } from "../../redux/thunks/appData";
import useAction from "../app/useAction";

export const useIsOnboarded = () =>
  useSelector((state) => selectValue("appState")(state).onboardingDone);

export default function useOnboarding(onDone) {
  const phone = useSelector(selectPhone);
  const [index, setIndex] = useState(0);
  const [asked, setAsked] = useState(false);
  const { run, error } = useAction();

  const step = ONBOARDING_STEPS[index];
  const missing = Object.keys(step.needs).filter((name) => !phone[name]);

  async function next() {
    if (index === ONBOARDING_STEPS.length - 1) {
      if (await run(finishOnboarding())) onDone();
      return;
    }
    setAsked(false);
    setIndex(index + 1);
  }

  async function request() {
    let granted = false;
    await run(async (dispatch) => {
      granted = await dispatch(askFor(missing));
      setAsked(true);
    });
    if (granted) await next();
  }

  return {
    step,
    index,
    satisfied: missing.length === 0,
    refusals: asked ? missing.map((name) => step.needs[name]) : [],
    request,
    next,
    openSettings: () => run(openSettings(step.settings)),
    error,
  };
}
