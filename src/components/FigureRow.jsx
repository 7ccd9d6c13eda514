import {View} from 'react-native';
import {useIsNarrowWindow} from '../hooks/useIsNarrowWindow';
import {createStyleHook} from '../theme';
import {AppText} from './AppText';

/**
 * Large numerals under "Label, unit" captions. Each figure's accessible name is
 * "Label, unit: value".
 *
 * @param {{figures: {label: string, unit?: string, value: string}[], isSmall?: boolean}} props
 */
export function FigureRow({figures, isSmall = false}) {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();

  return (
    <View style={styles.row}>
      {figures.map(({label, unit, value}) => {
        const caption = unit ? `${label}, ${unit}` : label;
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${caption}: ${value}`}
            style={styles.figure}
          >
            <AppText variant={isNarrow ? 'tiny' : 'caption'} color="textSecondary">
              {caption}
            </AppText>
            <AppText
              variant={isSmall || isNarrow ? 'figureSmall' : 'figure'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  row: {flexDirection: 'row', gap: spacing.sm},
  figure: {flex: 1, justifyContent: 'space-between'},
}));
