/** Returns the container style and the content's color key for a Button or IconButton variant. */
export function getControlVariant({colors, isDark, shadows}, variant) {
  // A shadow does not show on a dark map or page.
  const edge = isDark ? {borderWidth: 1, borderColor: colors.border} : shadows.floating;
  const variants = {
    primary: {style: {backgroundColor: colors.accent, ...shadows.accent}, color: 'onAccent'},
    secondary: {style: {backgroundColor: colors.inset}, color: 'text'},
    floating: {style: {backgroundColor: colors.card, ...edge}, color: 'text'},
    ink: {style: {backgroundColor: colors.ink}, color: 'white'},
    danger: {style: {backgroundColor: colors.dangerFill}, color: 'onAccent'},
    plain: {style: null, color: 'accentText'},
  };
  return variants[variant];
}
