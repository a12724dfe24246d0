export const CARD_SHADOW = { boxShadow: "0 1px 3px rgba(28, 25, 23, 0.06)" };

/** For what lies above a screen's content: a floating button, a toast. */
export const FLOATING_SHADOW = { boxShadow: "0 6px 16px rgba(0, 0, 0, 0.22)" };
