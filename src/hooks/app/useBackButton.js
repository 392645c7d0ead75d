import { useEffect } from "react";
import { takeBackButton } from "../../api/backButton";

/** Android's Back calls `onBack` for as long as there is one. */
export default function useBackButton(onBack) {
  useEffect(() => (onBack ? takeBackButton(onBack) : undefined), [onBack]);
}
