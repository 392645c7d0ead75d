import { COLORS, HERO, TONES } from "../../src/assets/theme/colors";
import { SIMS } from "../../src/mock/fixtures";
import { crampedPhone, tour } from "../support/tour";
import { withOwner } from "../support/withOwner";

/** Runs in the page. */
function findFaults(phone) {
  const frame = phone.getBoundingClientRect();
  const faults = frame.width === 360 ? [] : ["the phone is not 360 px wide"];
  for (const element of phone.querySelectorAll("div, h1, button, select")) {
    const box = element.getBoundingClientRect();
    if (box.width === 0) continue;
    const name = element.ariaLabel ?? element.textContent.slice(0, 40);
    const isText = element.firstChild?.nodeType === Node.TEXT_NODE;
    const sticksOut = box.left < frame.left || box.right > frame.right + 0.5;
    if (isText && (sticksOut || element.scrollWidth > element.clientWidth + 1))
      faults.push(`cut off: ${name}`);
    if (element.matches("button, select, [role=radio], [role=checkbox]")) {
      if (Math.min(box.width, box.height) < 47.5) faults.push(`too small to tap: ${name}`);
      if (!name) faults.push("a control has no name");
    }
  }
  return faults;
}

describe.each([
  ["ordinary text", {}],
  ["200% text and 60-character names", crampedPhone(SIMS)],
])("at 360 px with %s", (_, phone) => {
  const owner = withOwner({ phone });

  test("nothing is cut off, and every control is named and 48 px or more", async () => {
    const faults = [];
    await tour(owner, async (screen) => {
      faults.push(
        ...(await owner.phone.evaluate(findFaults)).map((fault) => `${screen}: ${fault}`),
      );
    });
    expect(faults).toEqual([]);
  });
});

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test("every text colour has a contrast of 4.5 on its grounds", () => {
  const grounds = [COLORS.page, COLORS.card, COLORS.orangeWash];
  const pairs = [
    ...[COLORS.text, COLORS.textSoft, COLORS.orangeDark].flatMap((ink) =>
      grounds.map((ground) => [ink, ground]),
    ),
    ...Object.values(TONES).map(({ ink, ground }) => [ink, ground]),
    ...Object.values(HERO).flatMap(({ ink, gradient }) => gradient.map((ground) => [ink, ground])),
    [COLORS.card, COLORS.danger],
  ];
  const tooFaint = pairs.filter((pair) => {
    const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
    return (light + 0.05) / (dark + 0.05) < 4.5;
  });
  expect(tooFaint).toEqual([]);
});
