import type { ViewStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  field: 8,
  button: 10,
  notice: 12,
  card: 16,
  hero: 24,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = { control: 52, touchTarget: 44, rowIcon: 44 } as const;

export const raisedStyle = { boxShadow: '0 6px 20px rgba(44, 19, 35, 0.12)' } as const;

export const pressedStyle = { opacity: 0.65 } as const;

export const disabledStyle = { opacity: 0.45 } as const;

export const scrollContentStyle = {
  flexGrow: 1,
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.xs,
} as const;

export function createCircleStyle(diameter: number, backgroundColor: string): ViewStyle {
  return {
    width: diameter,
    height: diameter,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: diameter / 2,
    backgroundColor,
  };
}
