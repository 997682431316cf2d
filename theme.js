import { StyleSheet } from 'react-native';

export const colors = {
  primary: '#FFAC32',
  onPrimary: '#1F2328',
  primaryTint: '#FFF1DB',
  accent: '#9A5B00',
  background: '#F2F2F2',
  surface: '#FFFFFF',
  border: '#D9DCE0',
  text: '#1F2328',
  textSecondary: '#59626C',
  success: '#1B7A3A',
  danger: '#B8262F',
  dangerTint: '#FCEBEC',
  backdrop: 'rgba(31, 35, 40, 0.72)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const sizes = { touchTarget: 48, borderRadius: 4, icon: 22, thumbnail: 56 };

export const typography = StyleSheet.create({
  heading: { fontSize: 20, fontWeight: '700', color: colors.text },
  title: { fontSize: 16, fontWeight: '700', color: colors.text },
  body: { fontSize: 16, color: colors.text },
  label: { fontSize: 14, fontWeight: '700', color: colors.textSecondary },
  caption: { fontSize: 14, color: colors.textSecondary },
  link: { fontSize: 16, fontWeight: '700', color: colors.accent },
  error: { fontSize: 14, color: colors.danger },
});

export const sharedStyles = StyleSheet.create({
  fill: { flex: 1 },
  screen: { flex: 1, backgroundColor: colors.background },
  content: { padding: spacing.lg, gap: spacing.lg },
  listContent: { flexGrow: 1, padding: spacing.lg, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: spacing.sm },
  panel: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: sizes.borderRadius,
    borderWidth: 1,
  },
  field: { minHeight: sizes.touchTarget, padding: spacing.md },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
