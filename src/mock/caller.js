// The twin of Caller.java.
const MASK = "•••";
const KEPT_DIGITS = 3;

/** A null handle is a hidden caller. */
export function readHandle(handle, emergencyNumbers) {
  const [, scheme, escaped] = /^(?:([^:]*):)?([^#]*)/.exec(handle ?? "tel:");
  const unescape = (_, code) => String.fromCharCode(parseInt(code, 16));
  const number = escaped.replace(/%([0-9a-f]{2})/gi, unescape);
  const dialable = number.split(/[;,]/)[0].replace(/[^\d+*#]/g, "");
  const isPhoneCall = scheme === "tel";
  return { number, isPhoneCall, isEmergency: isPhoneCall && emergencyNumbers.includes(dialable) };
}

/** What may be stored of a caller. */
export function maskCaller(number, reason) {
  if (reason === "notWorkLine") return MASK;
  // An extension, digits after a pause or a SIP host is no part of the number.
  const digits = number.split(/[;,@]/)[0].replace(/\D/g, "");
  return digits.length > KEPT_DIGITS ? MASK + digits.slice(-KEPT_DIGITS) : MASK;
}
