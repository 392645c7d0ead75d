import { SIMS } from "../src/mock/fixtures";
import { startBrowser } from "../tests/support/browser";
import { crampedPhone, tour } from "../tests/support/tour";
import { inProject } from "./lib/project";

const IN_DOCS = ["home-closed", "override", "schedule", "activity"];

/** Pictures every screen into build/screenshots, and refreshes those that the README shows. */
export default async function takeScreenshots() {
  const browser = await startBrowser();
  for (const [folder, phone] of Object.entries({ normal: {}, large: crampedPhone(SIMS) })) {
    const owner = await browser.newOwner({ phone, deviceScaleFactor: 1.5 });
    await tour(owner, async (name) => {
      await owner.phone.getByRole("status").waitFor({ state: "hidden" });
      await owner.phone.screenshot({ path: inProject(`build/screenshots/${folder}/${name}.png`) });
      if (folder === "normal" && IN_DOCS.includes(name)) {
        await owner.phone.screenshot({ path: inProject(`docs/images/${name}.png`) });
      }
    });
    await owner.page.screenshot({ path: inProject(`build/screenshots/${folder}/preview.png`) });
  }
  await browser.stop();
}
