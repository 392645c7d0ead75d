import { Linter } from "eslint";
import config from "../../eslint.config";
import { ROOT, inProject } from "../../scripts/lib/project";

const linter = new Linter({ cwd: ROOT });

const refuses = (file, code) =>
  linter
    .verify(code, config, inProject("src", file))
    .some(({ message }) => message.includes("table of layers"));

// One real file of each place.
const FILES = {
  rules: "rules/time/clock",
  api: "api/clock",
  storage: "api/storage",
  redux: "redux/store",
  hooks: "hooks/app/useAction",
  screens: "screens/home/HomeScreen",
  components: "components/Card",
  navigators: "navigators/RootNavigator",
  constants: "constants/health",
  assets: "assets/icons",
  mock: "mock/fixtures",
};

const DRAWING = "rules hooks screens components navigators constants assets";

test.each([
  ["rules", "rules"],
  ["api", "rules api storage"],
  ["redux", "rules api storage redux"],
  ["hooks", "rules api redux hooks constants"],
  ["screens", DRAWING],
  ["components", DRAWING],
  ["navigators", DRAWING],
  ["constants", "rules constants assets"],
  ["assets", "assets"],
  ["mock", "rules mock"],
])("%s may import only %s", (place, allowed) => {
  const taken = Object.keys(FILES).filter(
    (other) => !refuses(`${place}/new.js`, `import "../${FILES[other]}";`),
  );
  expect(taken.join(" ")).toBe(allowed);
});

test.each([
  ["rules/new.js", 'import "react";', true],
  ["rules/new.js", 'import "dayjs/plugin/utc";', false],
  ["redux/new.js", 'import "react-native";', true],
  ["hooks/new.js", 'import "@react-native-async-storage/async-storage";', true],
  ["hooks/new.js", 'import "react-native-share";', true],
  ["hooks/new.js", 'import "../../modules/call-screening";', true],
  ["hooks/new.js", 'require("../api/storage");', true],
  ["screens/new.js", 'import "react-redux";', true],
  ["screens/new.web.js", 'import "../mock/fixtures";', true],
  ["api/new.web.js", 'import "../mock/fixtures";', false],
])("in %s, %s is refused: %s", (file, code, refused) => {
  expect(refuses(file, code)).toBe(refused);
});
