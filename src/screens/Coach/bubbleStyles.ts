import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../theme';

const TAIL_RADIUS = 8;

export const bubbleStyles = StyleSheet.create({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.gap,
    borderRadius: radii.card,
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.action,
  },
  answer: {
    marginRight: spacing.lg,
    padding: spacing.margin,
    borderRadius: radii.card,
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.card,
  },
});
