export { buildJvm as default } from "../../scripts/lib/jvmBuild";
