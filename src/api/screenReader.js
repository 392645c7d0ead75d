// Android ignores `aria-live` on text, `aria-modal` and the dialog role, so TalkBack is told outright.
import { AccessibilityInfo } from "react-native";

export const announce = (text) => AccessibilityInfo.announceForAccessibility(text);

export const moveFocusTo = (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus");
