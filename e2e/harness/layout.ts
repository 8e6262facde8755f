/** Runs in the page. Lists text that is cut off, spills out of its box, or lies over other text or a picture. */
export function layoutFaults(): string[] {
  const top = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;
  const faults = new Set<string>();
  const marks = [];
  const SLACK = 1.5;

  /** The part of a rectangle that no scroller hides. Reports what leaves any other box that shows. */
  function shownPart(element: Element, { left, right, top: upper, bottom }, name: string) {
    let [scrollsAcross, scrollsDown] = [false, false];
    for (let box = element; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      const edge = box.getBoundingClientRect();
      const [across, down] = [style.overflowX, style.overflowY].map((flow) => /auto|scroll/.test(flow));
      scrollsAcross ||= across;
      scrollsDown ||= down;
      if (style.overflow !== "visible" || style.backgroundColor !== "rgba(0, 0, 0, 0)") {
        const wide = !scrollsAcross && (left < edge.left - SLACK || right > edge.right + SLACK);
        const tall = !scrollsDown && (upper < edge.top - SLACK || bottom > edge.bottom + SLACK);
        if (wide || tall) faults.add(`cut off: ${name}`);
      }
      if (across) [left, right] = [Math.max(left, edge.left), Math.min(right, edge.right)];
      if (down) [upper, bottom] = [Math.max(upper, edge.top), Math.min(bottom, edge.bottom)];
      if (style.position === "fixed") break;
    }
    return { element, name, left, right, upper, bottom };
  }

  const isShown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  const texts = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    const [element, name] = [text.parentElement, text.textContent.trim().slice(0, 40)];
    if (!name || !isShown(element)) continue;
    // Word by word, since the space at the end of a line hangs outside it.
    for (const word of text.textContent.matchAll(/\S+/g)) {
      const range = new Range();
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      for (const { left, right, top: upper, bottom, height } of range.getClientRects()) {
        // A font's own box is taller than its letters, and than the line.
        const letters = { left, right, top: upper + height / 5, bottom: bottom - height / 5 };
        marks.push(shownPart(element, letters, name));
      }
    }
  }
  for (const picture of top.querySelectorAll('[role="img"][aria-label]')) {
    const name = picture.ariaLabel.slice(0, 40);
    if (isShown(picture)) marks.push(shownPart(picture, picture.getBoundingClientRect(), name));
  }

  for (const [at, a] of marks.entries()) {
    for (const b of marks.slice(at + 1)) {
      const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
      const down = Math.min(a.bottom, b.bottom) - Math.max(a.upper, b.upper);
      if (across > SLACK && down > SLACK && !a.element.contains(b.element) && !b.element.contains(a.element))
        faults.add(`overlap: ${a.name} / ${b.name}`);
    }
  }
  return [...faults];
}

/** Runs in the page. The words and numbers that show without scrolling. */
export function wordsInView(): string[] {
  const words = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    if (!text.parentElement.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    for (const word of text.textContent.matchAll(/\S*[\p{L}\p{N}]\S*/gu)) {
      const range = new Range();
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      const { left, top, width, height } = range.getBoundingClientRect();
      // Nothing is hit outside the window, and something else where a scroller hides the word.
      const hit = document.elementFromPoint(left + width / 2, top + height / 2);
      if (hit?.contains(text)) words.push(word[0]);
    }
  }
  return words;
}
