import type { ReactElement } from "react";
import { Modal, type ModalProps } from "react-native";

/** A see-through window over the whole screen, system bars included. */
export function Layer(props: ModalProps): ReactElement {
  return <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" {...props} />;
}
