const CARD_GAP = 16;
const MIN_CARD_HEIGHT = 230;

/**
 * Divides the window between `top` and `bottom` so that the card and the spotlight of `target`
 * never overlap. A target too tall for that is cropped. `target` is undefined until measured.
 */
export function layOutTutorial({ target, top, bottom, isCardAtTop }) {
  if (!target) return { cardTop: top, cardBottom: bottom, target };
  const targetBottom = target.y + target.height;
  if (isCardAtTop) {
    const cardBottom = Math.max(target.y - CARD_GAP, top + MIN_CARD_HEIGHT);
    const y = cardBottom + CARD_GAP;
    return { cardTop: top, cardBottom, target: { ...target, y, height: targetBottom - y } };
  }
  const cardTop = Math.min(targetBottom + CARD_GAP, bottom - MIN_CARD_HEIGHT);
  return {
    cardTop,
    cardBottom: bottom,
    target: { ...target, height: cardTop - CARD_GAP - target.y },
  };
}
