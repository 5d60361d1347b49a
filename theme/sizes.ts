/** The control sizes are minimums: a control grows with its text. */
export const sizes = { touchTarget: 48, button: 56, row: 64, icon: 24, border: 1 } as const;
