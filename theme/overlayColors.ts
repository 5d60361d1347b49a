/** Colours drawn over the page image. They suit paper, so they are the same in every theme. */
export const overlayColors = {
  letter: "#8F0D15",
  tag: "#474D59",
  dot: "#3D424D",
  letterBackground: "#FFFFFFD9",
  cellFill: "#FFFFFF38",
  cellBorder: "#23262E47",
  reviewFill: "#FBBF2473",
  reviewBorder: "#8A4B00",
  editedFill: "#2563EB29",
  editedBorder: "#1D4ED8",
  selectionBorder: "#B5121B",
} as const;
