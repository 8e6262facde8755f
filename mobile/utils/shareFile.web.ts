/** A browser downloads the file. */
export async function shareFile(name: string, text: string, mimeType: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** Downloads are the user's own, and out of the page's reach. */
export function clearSharedFiles(): void {}
