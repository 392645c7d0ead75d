import { startBrowser } from "../tests/support/browser";
import { PHONES, tour } from "../tests/support/tour";
import { inProject } from "./lib/project";

const IN_DOCS = [
  "home-closed",
  "override",
  "override-day-off",
  "override-costs",
  "schedule",
  "editor-warning",
  "activity",
  "editor-night",
  "editor-week",
  "home-paused",
  "health",
];

const scrollToTop = (phone) =>
  phone.querySelectorAll("div").forEach((each) => (each.scrollTop = 0));

/** Pictures every screen into build/screenshots, and refreshes those that the docs show. */
export default async function takeScreenshots() {
  const browser = await startBrowser();
  for (const [folder, options] of Object.entries(PHONES)) {
    const owner = await browser.newOwner({ ...options, deviceScaleFactor: 1.5 });
    await tour(owner, async (name) => {
      await owner.phone.locator("[role=status]").waitFor({ state: "hidden" });
      if (name.startsWith("home-")) await owner.phone.evaluate(scrollToTop);
      await owner.phone.screenshot({ path: inProject(`build/screenshots/${folder}/${name}.png`) });
      if (folder === "normal" && IN_DOCS.includes(name)) {
        await owner.phone.screenshot({ path: inProject(`docs/images/${name}.png`) });
      }
    });
    await owner.page.screenshot({ path: inProject(`build/screenshots/${folder}/preview.png`) });
  }
  await browser.stop();
}
