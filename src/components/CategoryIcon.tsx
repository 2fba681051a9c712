import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ClaimCategory } from '~/store/api';
import { colors, createCircleStyle, sizes } from '~/theme';

const CATEGORY_GLYPHS: Record<ClaimCategory, keyof typeof MaterialCommunityIcons.glyphMap> = {
  outpatient: 'stethoscope',
  dental: 'tooth-outline',
  optical: 'glasses',
  specialist: 'pulse',
  medication: 'pill',
};

const circleStyle = createCircleStyle(sizes.rowIcon, colors.brandTint);

/** `category` is `null` for a draft that has none yet. */
export function CategoryIcon({ category }: { category: ClaimCategory | null }): ReactNode {
  const glyph = category ? CATEGORY_GLYPHS[category] : 'file-document-outline';
  return (
    <View style={circleStyle}>
      <MaterialCommunityIcons name={glyph} size={22} color={colors.brand} aria-hidden />
    </View>
  );
}
