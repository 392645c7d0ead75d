import { reportAcceptance, reportTotals, runJest } from "./lib/checks";

const FILES = ["acceptance.test", "native/recovery.test", "native/tones.test"];

export default function acceptance() {
  // The name filter shows the files' other tests as skipped.
  const results = runJest([...FILES, "--testNamePattern", "acceptance \\d+:"], {
    allowSkipped: true,
  });
  reportTotals([...results, ...reportAcceptance(results)]);
}
