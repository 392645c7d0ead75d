import { reportTotals, runJest } from "./lib/checks";

/** The tests that need nothing but Node. */
export default function fast() {
  reportTotals(runJest(["--selectProjects", "rules"]));
}
