import { chromium } from "playwright-core";
import { requireTool } from "./tools";

export const launchChromium = () =>
  chromium.launch({ executablePath: requireTool("chromium"), args: ["--disable-quic"] });
