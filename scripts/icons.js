import fs from "node:fs";
import { COLORS } from "../src/assets/theme/colors";
import { launchChromium } from "./lib/chromium";
import { inProject } from "./lib/project";

const image = (name) => inProject("src/assets/images", name);

/** Draws the launcher and splash images from icon.svg. */
export default async function drawIcons() {
  const svg = fs.readFileSync(image("icon.svg"), "utf8");
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  const draw = async (name, style, drawing) => {
    await page.setContent(`<body style="margin: 0; overflow: hidden; ${style}">${drawing}`);
    await page.screenshot({ path: image(name), omitBackground: true });
  };
  await draw("icon-foreground.png", "", svg);
  const cropped = svg.replace("0 0 108 108", "18 18 72 72");
  await draw("icon.png", `background: ${COLORS.orangeDark}`, cropped);
  await browser.close();
}
