export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { field: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 48, button: 56, row: 60 } as const;

export const opacity = { pressed: 0.6, disabled: 0.45 } as const;
