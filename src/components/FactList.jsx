import {View} from 'react-native';
import {createStyleHook, useTheme} from '../theme';
import {AppText} from './AppText';
import {Card} from './Card';

/** @param {{facts: {icon: React.ComponentType, label: string, value: string}[]}} props */
export function FactList({facts}) {
  const {colors} = useTheme();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      {facts.map(({icon: Icon, label, value}, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.row, index > 0 && styles.divided]}
        >
          <Icon size={18} color={colors.textSecondary} />
          <View style={styles.texts}>
            <AppText color="textSecondary" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="bodyStrong" style={styles.value}>
              {value}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({colors, spacing}) => ({
  card: {gap: 0, paddingVertical: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md},
  divided: {borderTopWidth: 1, borderTopColor: colors.inset},
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  label: {flexGrow: 1, flexShrink: 1},
  value: {flexShrink: 1},
}));
