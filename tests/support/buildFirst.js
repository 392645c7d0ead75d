import { buildJvm } from "../../scripts/lib/jvmBuild";
import { buildPreview } from "../../scripts/lib/preview";
import { requireTool } from "../../scripts/lib/tools";

/** Once, before the workers start, so that no two build or install the same thing. */
export default async function buildFirst() {
  requireTool("chromium");
  await Promise.all([buildJvm(), buildPreview()]);
}
