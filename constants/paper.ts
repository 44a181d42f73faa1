/** A4, in points. */
export const PAGE_SIZE = { width: 595, height: 842 } as const;

export const PAGE_MARGIN_POINTS = 40;
