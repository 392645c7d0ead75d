export { default } from "../../modules/call-screening";
