export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { chip: 4, input: 8, image: 10, group: 12, full: 999 } as const;

export const sizes = {
  screenMargin: 16,
  header: 56,
  tabBar: 60,
  primaryButton: 52,
  row: 52,
  touchTarget: 44,
  icon: 24,
  smallIcon: 20,
  hairline: 1,
} as const;
