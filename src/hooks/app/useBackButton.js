import { useEffect } from "react";
import { takeBackButton } from "../../api/backButton";

/** Android's Back calls `onBack`. While `onBack` is null, Back works as usual. */
export default function useBackButton(onBack) {
  useEffect(() => (onBack ? takeBackButton(onBack) : undefined), [onBack]);
}
