/** For a library's Modal, which takes no props of ours. A screen reader says the name as the dialog opens. */
export function nameDialogAround(view: HTMLElement | null, name: string): void {
  view?.closest("[aria-modal]")?.setAttribute("aria-label", name);
}
