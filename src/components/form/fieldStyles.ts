import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '~/theme';

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 3px ${colors.brandTint}` },
  invalid: { borderColor: colors.error },
});
