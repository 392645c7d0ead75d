import fs from "node:fs";
import { expo, filesIn } from "../../scripts/lib/project";

const OUT = "build/android";
const exported = (ending) => filesIn(OUT).filter((file) => file.endsWith(ending));

let sources;

const exportApp = (...flags) =>
  expo(["export", "--platform", "android", "--output-dir", OUT, ...flags]);

beforeAll(async () => {
  await exportApp("--source-maps");
  sources = JSON.parse(fs.readFileSync(exported(".hbc.map")[0], "utf8")).sources;
  // Again without the map, which takes debugging data out of the bytecode and so flatters its size.
  await exportApp();
});

test("the bytecode is at most 3.6 MB", () => {
  expect(fs.statSync(exported(".hbc")[0]).size).toBeLessThanOrEqual(3_600_000);
});

test("it holds the module, and neither the stand-in, web code nor push registration", () => {
  expect(sources).toContain("/modules/call-screening/index.js");
  const unwanted =
    /\/src\/mock\/|\.web\.|\.css$|react-native-web|react-dom|PushToken|expo-application/;
  expect(sources.filter((source) => unwanted.test(source))).toEqual([]);
});

test("no font is left to load at run time", () => {
  const { assets } = JSON.parse(fs.readFileSync(exported("metadata.json")[0], "utf8")).fileMetadata
    .android;
  expect(assets.filter(({ ext }) => ext === "ttf")).toEqual([]);
});
