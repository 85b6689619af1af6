import { Platform, type Role } from "react-native";

/** iOS has no accessibility trait for "tab", so VoiceOver would announce no role. */
export const TAB_ROLE: Role = Platform.OS === "ios" ? "button" : "tab";
