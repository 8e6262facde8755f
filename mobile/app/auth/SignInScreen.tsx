import type { ReactElement } from "react";
import { Screen } from "@/components/ui";

export function SignInScreen(_: { signedOutByServer: boolean }): ReactElement {
  return <Screen title="" />;
}
