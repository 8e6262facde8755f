import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareFile } from "./shareFile";

/** In points. */
const A4 = { width: 595, height: 842 };

/** Makes a PDF of a page, and opens the phone's share sheet with it. */
export async function printPage(name: string, html: string): Promise<void> {
  // Without a zoom, the phone's text size would apply to the page.
  const { uri } = await printToFileAsync({ html, ...A4, textZoom: 100 });
  // It has a random name, which the receiver would see.
  const printed = new File(uri);
  const bytes = await printed.bytes();
  printed.delete();
  await shareFile(`${name}.pdf`, bytes, "application/pdf");
}
