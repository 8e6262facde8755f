export * from "./groups";
export * from "./progression";
export * from "./reports";
export * from "./students";
