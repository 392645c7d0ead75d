import app from "../../app.json";

export const appVersion = () => app.expo.version;

export const describeDevice = () => ({ model: "Stand-in phone", system: "Web preview" });
