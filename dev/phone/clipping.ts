/**
 * Native `overflow: hidden` only clips. A browser also scrolls such an element to reveal a focused
 * child, which would leave a sheet shifted after its slide-in animation.
 */
export const resetClippedViewScroll = ({ target }: Event): void => {
  if (target instanceof HTMLDivElement) {
    const { overflow, touchAction } = getComputedStyle(target);
    const isDisabledScrollView = touchAction === 'none';
    if (overflow === 'hidden' && !isDisabledScrollView) {
      target.scrollTo(0, 0);
    }
  }
};
