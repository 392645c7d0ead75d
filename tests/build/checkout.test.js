import fs from "node:fs";
import path from "node:path";
import { runTool } from "../../scripts/lib/checks";
import { inProject, run } from "../../scripts/lib/project";
import { scratchFolder } from "../support/androidBuild";

const folder = scratchFolder();

test("with Git set up as on Windows, text has LF, and samples and pictures keep their bytes", async () => {
  const files = {
    "App.js": "one\ntwo\n",
    "tests/released/lf.properties": "one\ntwo\n",
    "tests/released/crlf.properties": "one\r\ntwo\r\n",
    "icon.png": fs.readFileSync(inProject("src/assets/images/icon.png"), "latin1"),
  };
  fs.mkdirSync(path.join(folder, "tests/released"), { recursive: true });
  fs.copyFileSync(inProject(".gitattributes"), path.join(folder, ".gitattributes"));
  for (const [name, bytes] of Object.entries(files))
    fs.writeFileSync(path.join(folder, name), bytes, "latin1");

  // Under a Git hook, the variables of the environment would point Git at the project itself.
  const options = { cwd: folder, env: { PATH: process.env.PATH } };
  const git = (...args) => run("git", ["-c", "core.autocrlf=true", ...args], options);
  await git("init");
  await git("add", ".");
  await git("checkout-index", "--all", "--prefix=clone/");

  const isUnchanged = (name) =>
    fs.readFileSync(path.join(folder, "clone", name), "latin1") === files[name];
  expect(Object.keys(files).filter((name) => !isUnchanged(name))).toEqual([]);
});

test("a tool that cannot start fails, and says why", () => {
  const printed = jest.spyOn(console, "error").mockImplementation(() => {});
  expect(runTool("absent", [])).toEqual({ title: "absent", passed: false });
  expect(printed.mock.calls).toEqual([
    [expect.stringMatching(/^absent could not start: .*ENOENT/)],
  ]);
});
