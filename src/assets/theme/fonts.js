// One import a weight: the package's index would ship all eighteen.
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { textSize } from "./textSize";

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

const type = (fontFamily, size, leading = 1.4) => ({
  fontFamily,
  fontSize: textSize(size),
  lineHeight: textSize(Math.round(size * leading)),
});

export const TYPE = {
  hero: type("Inter_700Bold", 36, 1.2),
  headline: type("Inter_700Bold", 22, 1.3),
  title: type("Inter_700Bold", 17),
  strong: type("Inter_600SemiBold", 15),
  body: type("Inter_400Regular", 15),
  label: type("Inter_600SemiBold", 14),
  small: type("Inter_400Regular", 13),
  caption: type("Inter_400Regular", 12),
  badge: type("Inter_700Bold", 12),
  section: { ...type("Inter_700Bold", 11), textTransform: "uppercase", letterSpacing: 0.6 },
};
