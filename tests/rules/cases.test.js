import { projectCases } from "../support/caseFile";
import { playOnStandIn } from "../support/playCase";

test.each(projectCases())("the stand-in: $name", async (each) => {
  expect(await playOnStandIn(each)).toEqual(each.expect);
});
