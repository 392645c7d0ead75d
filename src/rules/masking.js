const MASK = "•••";
const KEPT_DIGITS = 3;

/** What may be stored of a caller. `number` is null for a hidden one. */
export function maskCaller(number, reason) {
  if (number === null || reason === "notWorkLine") return MASK;
  // An extension or a SIP host is no part of the number.
  const digits = number.split(/[;@]/)[0].replace(/\D/g, "");
  return digits.length > KEPT_DIGITS ? MASK + digits.slice(-KEPT_DIGITS) : MASK;
}
