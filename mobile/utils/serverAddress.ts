import { asciiDigits } from "@field/core";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { SetupError } from "./setupError";

const pageOrigin = Platform.OS === "web" ? location.origin : null;

/** The web build is served by its own server, and its content policy lets it reach no other. */
export const addressIsFixed = pageOrigin !== null;

export const defaultAddress: string = pageOrigin ?? Constants.expoConfig?.extra?.apiUrl ?? "";

const ADDRESS = /^(https?):\/\/([a-z\d.-]+|\[[a-f\d:]+\])(:\d{1,5})?(\/[\w./~-]*)?$/i;
const USUAL_PORTS = ["http:80", "https:443"];

/**
 * One spelling for each server, since unsent work is filed under it.
 * Plain HTTP is for development builds, and for the web build's own origin.
 */
export function checkedAddress(typed: string): string {
  if (typed === pageOrigin) return typed;
  const text = asciiDigits(typed).trim();
  if (!text) throw new SetupError("no_address");
  const [, scheme, host, port = "", path = ""] =
    ADDRESS.exec(text.includes("://") ? text : `https://${text}`) ?? [];
  if (!scheme || !host) throw new SetupError("invalid_address");
  const protocol = scheme.toLowerCase();
  if (protocol === "http" && !__DEV__) throw new SetupError("insecure_address");
  return `${protocol}://${host.toLowerCase()}${USUAL_PORTS.includes(protocol + port) ? "" : port}${path.replace(/\/+$/, "")}`;
}
