import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMapColors} from '../hooks/useMapOverlays';
import {createStyleHook} from '../theme';
import {AppText} from './AppText';
import {Sheet} from './Sheet';
import {Touchable} from './Touchable';

/** The map's first credit, which opens a sheet with all of them. */
export function MapAttribution({credits}) {
  const {t} = useTranslation();
  const colors = useMapColors();
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (credits.length === 0) {
    return null;
  }
  return (
    <>
      <Touchable style={styles.target} onPress={() => setIsSheetVisible(true)}>
        <AppText
          variant="tiny"
          // The sheet repeats this credit in scalable text.
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.credit,
            {color: colors.attribution, backgroundColor: colors.attributionFill},
          ]}
        >
          {credits[0]}
        </AppText>
      </Touchable>
      <Sheet
        isVisible={isSheetVisible}
        title={t('map.credits')}
        onClose={() => setIsSheetVisible(false)}
      >
        {credits.map(credit => (
          <AppText key={credit} color="textSecondary">
            {credit}
          </AppText>
        ))}
      </Sheet>
    </>
  );
}

const useStyles = createStyleHook(({fonts, spacing, touchTargets}) => ({
  target: {
    maxWidth: '100%',
    minHeight: touchTargets.small,
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs + 2,
  },
  credit: {
    fontFamily: fonts.regular,
    fontSize: 9,
    lineHeight: 12,
    paddingHorizontal: spacing.xs + 2,
    paddingVertical: 2,
    borderRadius: spacing.sm,
    overflow: 'hidden',
  },
}));
