import { faultKind, mergeFaults } from "../../src/rules/diagnostics/faults";
import { count } from "../support/examples";

const coded = (message, code) => Object.assign(new Error(message), { code });

test.each([
  [new TypeError("+12025550142 is not a function"), "TypeError"],
  [coded("Too slow", "timeout"), "timeout"],
  [
    coded("Call rejected.\n→ Caused by: java.lang.SecurityException: 5550142", "ERR_UNEXPECTED"),
    "SecurityException",
  ],
  [coded("Full", 22), "Error"],
  ["+12025550142", "unknown"],
  [undefined, "unknown"],
])("the kind of %p is %s", (error, kind) => {
  expect(faultKind(error)).toBe(kind);
});

test("a fault that repeats is kept once, and twenty are kept in all", () => {
  const older = count(20).map((at) => ({ at, place: `place ${at}`, kind: "Error" }));
  const again = { ...older[5], at: 99 };
  expect(mergeFaults([again], older)).toEqual([again, ...older.toSpliced(5, 1)]);
  expect(mergeFaults([{ ...again, kind: "timeout" }], older)).toHaveLength(20);
});
