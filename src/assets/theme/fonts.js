import { textSize } from "./textSize";

// A family is named after its file: see the expo-font plugin in app.json.
const type = (fontFamily, size, leading = 1.4) => ({
  fontFamily,
  fontSize: textSize(size),
  lineHeight: textSize(Math.round(size * leading)),
});

export const TYPE = {
  // The largest at which "Unknown" stays whole at 200% on a narrow phone.
  hero: type("Inter_700Bold", 30, 1.2),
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
