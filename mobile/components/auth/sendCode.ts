import { MINUTE_MS } from "@field/core";
import { requestCode, RequestError } from "@field/sync";
import { noteCodeSent } from "@/stores/codeSent";
import { ports } from "@/utils/ports";
import { checkedAddress } from "@/utils/serverAddress";

/** Asks for a code, and moves on to its field. False when the server sent none, because an earlier one is still good. */
export async function sendCode(address: string, email: string): Promise<boolean> {
  try {
    await requestCode(ports.http, checkedAddress(address), email);
    noteCodeSent(email);
    return true;
  } catch (error) {
    // A stranger may have asked for those codes, and must not keep their owner out.
    if (!(error instanceof RequestError && error.code === "too_many_codes")) throw error;
    noteCodeSent(email, Math.ceil(error.retryAfterMs / MINUTE_MS));
    return false;
  }
}
