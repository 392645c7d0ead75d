import { cachedBuild, filesIn, run } from "./project";
import { requireTool } from "./tools";

export const MODULE_SOURCES = "modules/call-screening/android/src/main/java/app/workline/screening";

const javaIn = (folder) => filesIn(folder).filter((file) => file.endsWith(".java"));

/** Compiles the shipping Java against our fakes, and returns the class folder. */
export function buildJvm() {
  const javac = requireTool("jdk");
  return cachedBuild("jvm", [MODULE_SOURCES, "tests/jvm", __filename], async (out) => {
    const compile = (release, files) =>
      run(javac, [
        ...[
          "--release",
          release,
          "-encoding",
          "UTF-8",
          "-Xlint:deprecation,unchecked,-options",
          "-Werror",
        ],
        ...["-cp", out, "-d", out, ...files],
      ]);
    // The core goes first and alone, so it cannot import Android. Java 8's library keeps the
    // module clear of newer calls, many of which Android 12 lacks.
    await compile("8", javaIn(`${MODULE_SOURCES}/core`));
    await compile("8", [...javaIn(MODULE_SOURCES), ...javaIn("tests/jvm/fakes")]);
    await compile("17", javaIn("tests/jvm/harness"));
  });
}
