// Unicode's first-strong isolate, and the character that ends it.
const [OPEN, CLOSE] = ["\u2068", "\u2069"];
const ANY_ISOLATE = /[\u2066-\u2069]/g;

// Every right-to-left letter and direction mark is in this range. Latin, Greek and Cyrillic come before it.
const FROM_HEBREW_ON = /[\u0590-\uffff]/;

/**
 * Prepares a name from outside, such as a SIM's or a tone's, to be shown. A right-to-left name then keeps
 * its own order, and moves none of our words. Isolates in the name are dropped, as they could end ours.
 * Most names need none of this, and so put no hidden characters into a shared report.
 */
export const isolated = (name) =>
  FROM_HEBREW_ON.test(name) ? OPEN + name.replace(ANY_ISOLATE, "") + CLOSE : name;
