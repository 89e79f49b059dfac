export * from "./colors";
export * from "./colorStyles";
export * from "./icons";
export * from "./metrics";
export * from "./themeContext";
export * from "./typography";
