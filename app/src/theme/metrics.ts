export const radii = { card: 20, row: 16, input: 14, round: 999 } as const;

export const spacing = { screen: 20, gap: 14, card: 16 } as const;

export const minTouchSize = 44;
