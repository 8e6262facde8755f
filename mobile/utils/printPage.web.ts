/** Opens the browser's print dialog, which can save a PDF. expo-print would print the app in place of the page. */
export function printPage(_name: string, html: string): Promise<void> {
  const frame = Object.assign(document.createElement("iframe"), {
    srcdoc: html,
    ariaHidden: "true",
    tabIndex: -1,
  });
  // No script may run in it.
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
  return new Promise((resolve) => {
    frame.onload = () => {
      frame.contentWindow?.addEventListener("afterprint", () => setTimeout(() => frame.remove()));
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });
}
