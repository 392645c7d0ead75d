export const COLORS = {
  orange: "#F16733",
  orangeSoft: "#FFA17D",
  orangeDark: "#C2410C",
  orangeTint: "#FFDFBF",
  orangeWash: "#FFF4EC",
  page: "#F5F6FA",
  card: "#FFFFFF",
  text: "#111827",
  // A shade darker than the usual grey, which falls short of 4.5:1 on the page and on tints.
  textSoft: "#5B6472",
  border: "#E5E7EB",
  divider: "#F3F4F6",
  handle: "#D1D5DB",
  danger: "#B91C1C",
  backdrop: "rgba(0, 0, 0, 0.4)",
  shadow: "0 1px 3px rgba(17, 24, 39, 0.06)",
};

/** Dark text on a pale ground, for badges, notices and icon tiles. */
export const TINTS = {
  green: { ink: "#15803D", ground: "#DCFCE7" },
  amber: { ink: "#92400E", ground: "#FEF3C7" },
  red: { ink: COLORS.danger, ground: "#FEE2E2" },
  orange: { ink: "#9A3412", ground: COLORS.orangeTint },
  grey: { ink: "#374151", ground: COLORS.divider },
  white: { ink: COLORS.text, ground: COLORS.card },
};

export const HERO = {
  // White falls short of 4.5:1 on this orange.
  open: { ink: "#2A0E02", gradient: [COLORS.orange, COLORS.orangeSoft] },
  closed: { ink: COLORS.card, gradient: ["#475569", "#111827"] },
  failSafe: { ink: "#713F12", gradient: [TINTS.amber.ground, "#FDE68A"] },
  unknown: { ink: COLORS.text, gradient: [COLORS.border, COLORS.handle] },
};
