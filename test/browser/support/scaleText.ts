interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Runs in the page. Scales text as a phone's text size setting does, which react-native-web does
 * not implement. The limits of each text are props that never reach the DOM, so they are read from
 * React's tree. Returns the function that undoes it.
 */
export function scaleText(scale: number): () => void {
  function findScale(element: HTMLElement): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber = fiberEntry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
    }
    return scale;
  }

  const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')].map(
    (element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        fontSize,
        lineHeight,
        inlineSizes: { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight },
      };
    },
  );
  for (const { element, fontSize, lineHeight } of texts) {
    const elementScale = findScale(element);
    element.style.fontSize = `${parseFloat(fontSize) * elementScale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * elementScale}px`;
  }
  return () => {
    for (const { element, inlineSizes } of texts) Object.assign(element.style, inlineSizes);
  };
}
