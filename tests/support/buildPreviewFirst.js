import { buildPreview } from "../../scripts/lib/preview";
import { requireTool } from "../../scripts/lib/tools";

export default async function buildPreviewFirst() {
  requireTool("chromium");
  await buildPreview();
}
