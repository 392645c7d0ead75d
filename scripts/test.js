import { reportAcceptance, reportTotals, runJest, runTool } from "./lib/checks";
import { requireTool } from "./lib/tools";

export default function test() {
  ["jdk", "chromium"].forEach(requireTool);
  const results = [
    runTool("eslint", ["--max-warnings", "0", "."]),
    runTool("prettier", ["--check", "."]),
    ...runJest([]),
  ];
  reportTotals([...results, ...reportAcceptance(results)]);
}
