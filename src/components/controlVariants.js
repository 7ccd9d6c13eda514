/** Returns the container style and the content's color key for a Button or IconButton variant. */
export function getControlVariant({colors, shadows}, variant) {
  const variants = {
    primary: {style: {backgroundColor: colors.accent, ...shadows.accent}, color: 'onAccent'},
    secondary: {style: {backgroundColor: colors.inset}, color: 'text'},
    floating: {style: {backgroundColor: colors.card, ...shadows.floating}, color: 'text'},
    ink: {style: {backgroundColor: colors.ink}, color: 'white'},
    danger: {style: {backgroundColor: colors.dangerFill}, color: 'onAccent'},
    plain: {style: null, color: 'accentText'},
  };
  return variants[variant];
}
