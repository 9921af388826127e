// These functions are serialized and run in the page, so they cannot share helpers or constants.

/** Scrolls the topmost scroll view by `pageCount` heights. Returns whether it moved. */
export function scrollScreen(pageCount: number): boolean {
  const OVERLAP = 70;
  const MIN_DISTANCE = 30;
  const MAX_DISTANCE = 1e6;
  const scrollView = document
    .elementsFromPoint(innerWidth / 2, innerHeight * 0.7)
    .find((element) => getComputedStyle(element).overflowY === 'auto');
  if (!scrollView) return false;
  const { scrollTop, clientHeight } = scrollView;
  const distance = pageCount * (clientHeight - OVERLAP);
  scrollView.scrollTop += Math.max(-MAX_DISTANCE, Math.min(distance, MAX_DISTANCE));
  return Math.abs(scrollView.scrollTop - scrollTop) > MIN_DISTANCE;
}

/** Lists controls without a role, a name or a 44-point target, and text outside the screen. */
export function findDefects(): string[] {
  const MIN_TARGET_SIZE = 43.5;
  const defects: string[] = [];
  for (const element of document.body.querySelectorAll<HTMLElement>('*')) {
    if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) continue;
    const { width, height } = element.getBoundingClientRect();
    if (width === 0 || height === 0) continue;
    const name = element.ariaLabel ?? element.innerText ?? '';
    const isNativeControl = element.matches('a, button, input, textarea');

    if (isNativeControl || element.matches('[tabindex="0"]:not([aria-modal])')) {
      if (!isNativeControl && !element.role) defects.push(`No role: ${name}`);
      if (!/[\p{L}\d]/u.test(name)) defects.push(`No name: ${element.outerHTML.slice(0, 80)}`);
      if (Math.min(width, height) < MIN_TARGET_SIZE) {
        defects.push(`Target of ${width} by ${height}: ${name}`);
      }
    }

    const contentRange = new Range();
    contentRange.selectNodeContents(element);
    const { left, right } = contentRange.getBoundingClientRect();
    const isClipped = getComputedStyle(element).overflow !== 'visible';
    if (element.dir === 'auto' && !isClipped && (left < -1 || right > innerWidth + 1)) {
      let ancestor: HTMLElement | null = element;
      while (ancestor && getComputedStyle(ancestor).overflowX !== 'auto') {
        ancestor = ancestor.parentElement;
      }
      if (!ancestor) defects.push(`Outside the screen: ${name}`);
    }
  }
  return defects;
}

/** Lists truncated text and words split across lines. An excerpt is truncated on purpose. */
export function findShortenedText(): string[] {
  const findings = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const block = node.parentElement?.closest<HTMLElement>('[dir=auto]');
    if (!block?.checkVisibility() || block.closest('[aria-hidden=true]')) continue;
    const isOverflowing =
      block.scrollWidth > block.clientWidth + 1 || block.scrollHeight > block.clientHeight + 8;
    if (isOverflowing && getComputedStyle(block).overflow !== 'visible') {
      findings.add(`truncated "${block.innerText.slice(0, 60)}"`);
    }
    for (const { 0: word, index } of node.textContent!.matchAll(/\p{L}{4,}/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lineTops.size > 1) findings.add(`split "${word}"`);
    }
  }
  return [...findings];
}

/**
 * Simulates the phone's text size setting, with the limits that the app's components set. The
 * browser still reports a `fontScale` of 1, so layouts that read it keep their narrow columns.
 */
export function scaleText(fontScale: number): void {
  const baseFontSizes = new WeakMap<Element, string>();
  const getMaxScale = (element: Element, { fontFamily, fontSize }: CSSStyleDeclaration): number => {
    if (fontFamily.includes('ionicons') || fontSize === '72px') return 1;
    if (element.closest('a[role=tab]')) return 1.2;
    if (element.matches('[role=heading][style*=line-clamp]')) return 1.4;
    return parseFloat(fontSize) >= 26 ? 1.5 : fontScale;
  };

  new MutationObserver(() => {
    const selector = '[dir=auto], [dir=auto] [style*=font-size], input, textarea';
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      if (baseFontSizes.get(element) === element.style.fontSize) continue;
      baseFontSizes.set(element, element.style.fontSize);
      for (const animation of element.getAnimations()) animation.cancel();
      const style = getComputedStyle(element);
      const scale = getMaxScale(element, style);
      const lineHeight = element.matches('[dir=auto]')
        ? style.lineHeight
        : element.style.lineHeight;
      // An animation overrides the inline styles that React owns.
      element.animate(
        {
          fontSize: `${parseFloat(style.fontSize) * scale}px`,
          ...(lineHeight.endsWith('px') && {
            lineHeight: `${parseFloat(lineHeight) * scale}px`,
          }),
        },
        { fill: 'forwards' },
      );
    }
  }).observe(document, { childList: true, subtree: true, attributeFilter: ['style'] });
}
