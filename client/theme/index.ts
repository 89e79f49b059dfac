export * from "./colors";
export * from "./metrics";
export * from "./themeContext";
export * from "./typography";
