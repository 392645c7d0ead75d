import { SIMS, TONES } from "../../src/mock/fixtures";
import { withOwner } from "../support/withOwner";

const NAME = "شبكة 5G";

const sims = SIMS.map((sim) => ({ ...sim, carrierName: NAME, displayName: NAME }));

const owner = withOwner({ phone: { sims } });

/**
 * Runs in the page. For each place where `name` is drawn, it gives the name's characters from left to
 * right, with whatever has come between them.
 */
function drawnOrders(phone, name) {
  const walker = document.createTreeWalker(phone, NodeFilter.SHOW_TEXT);
  const orders = [];
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!node.data.includes(name) || node.parentElement.offsetWidth === 0) continue;
    // A line break inside the name would hide its order.
    node.parentElement.style.whiteSpace = "pre";
    const drawn = node.data.split("").map((character, at) => {
      const range = new Range();
      range.setStart(node, at);
      range.setEnd(node, at + 1);
      const { x, y, width } = range.getBoundingClientRect();
      return { character, at, x, y, width };
    });
    for (const { index } of node.data.matchAll(name)) {
      const line = drawn
        .filter(({ y, width }) => width > 0 && Math.abs(y - drawn[index].y) < 8)
        .sort((a, b) => a.x - b.x);
      const isOfName = ({ at }) => at >= index && at < index + name.length;
      const span = line.slice(line.findIndex(isOfName), line.findLastIndex(isOfName) + 1);
      orders.push(span.map(({ character }) => character).join(""));
    }
  }
  return orders;
}

// The name reads from right to left, so its last word is drawn first, and the Arabic letters backwards.
const OWN_ORDER = `5G ${[..."شبكة"].reverse().join("")}`;

async function expectOwnOrderOn(screen) {
  await owner.sees(screen);
  const orders = await owner.phone.evaluate(drawnOrders, NAME);
  expect({ screen, orders: [...new Set(orders)] }).toEqual({ screen, orders: [OWN_ORDER] });
}

test("a right-to-left name keeps its own order wherever it is shown", async () => {
  await owner.onboard();
  await expectOwnOrderOn("Which SIM is for work?");
  await owner.tap(/Slot 2/);
  await expectOwnOrderOn("No working hours yet");
  await owner.tap("Add hours");
  await expectOwnOrderOn("Saving makes");
  await owner.tap("Save");
  await expectOwnOrderOn("Opens at 09:00");

  await owner.plant({ ringtones: [{ line: "work", toneUri: TONES[0].uri, toneTitle: NAME }] });
  await owner.open("Ringtones");
  await expectOwnOrderOn("The volume keys");
  await owner.tap("Back");
  await owner.open("Health");
  await owner.open("Diagnostics");
  await owner.tap("Create report");
  await expectOwnOrderOn("DIAGNOSTIC REPORT");
  await owner.tap("Back");
  await owner.tap("Back");
  await owner.open("Settings");
  await expectOwnOrderOn("Reset app");
  await owner.open("Change work SIM");
  await owner.tap(/Slot 1/);
  await expectOwnOrderOn("Change the work SIM?");
});
