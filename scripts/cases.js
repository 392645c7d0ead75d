import path from "node:path";
import { readCases } from "../tests/support/caseFile";
import { startJvmPhone } from "../tests/support/jvmPhone";
import { differences, playCase } from "../tests/support/playCase";

export default async function playCases(args) {
  if (args.length !== 1) throw new Error("Usage: npm run -s cases -- FILE");
  const cases = readCases(path.resolve(process.env.INIT_CWD ?? ".", args[0]));

  const jvm = await startJvmPhone();
  try {
    for (const each of cases) {
      const plays = await playCase(jvm, each).catch((error) => {
        throw new Error(`Cannot play "${each.name}": ${error.message}`);
      });
      for (const engine of ["js", "native"]) {
        console.log(JSON.stringify({ name: each.name, engine, ...plays[engine] }));
        for (const difference of differences(plays[engine], each.expect)) {
          console.error(`${each.name} (${engine}): ${difference}`);
          process.exitCode = 1;
        }
      }
    }
  } finally {
    await jvm.stop();
  }
}
