import { newId } from "../../api/crypto";
import { refuseIf } from "../../rules/app/ownerMessage";
import { confirmedAt, overrideProblem } from "../../rules/override/ends";
import { withOverride, withoutOverride } from "../../rules/override/overrides";
import { save } from "../commit";
import { selectOutlook } from "../selectors";

/** Saves the override that the sheet showed. Resolves to the outlook that follows. */
export const confirmOverride = (shown) => async (dispatch, getState) => {
  await dispatch(
    save("overrides", ({ overrides }, now) => {
      const { zone, emergencyDialling } = getState().phone;
      const override = confirmedAt(shown, now);
      refuseIf(overrideProblem(override, { zone, now }));
      return withOverride({ overrides, emergencyDialling }, { id: newId(), ...override });
    }),
  );
  return selectOutlook(getState());
};

/** `key` is the override's `overrideKey`. */
export const cancelOverride = (key) =>
  save("overrides", ({ overrides }) => {
    const left = withoutOverride(overrides, key);
    refuseIf(left.length === overrides.length && "That override has already ended.");
    return left;
  });
