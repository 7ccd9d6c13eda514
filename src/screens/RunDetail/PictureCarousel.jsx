import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {RunPicture} from '../../components/RunPicture';
import {useServices} from '../../services/ServicesContext';
import {createStyleHook} from '../../theme';

export function PictureCarousel({run}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {views} = useServices();
  const [pageIndex, setPageIndex] = useState(0);
  const credit = run.imageCredits[pageIndex];

  return (
    <View style={styles.frame}>
      <views.Pager style={StyleSheet.absoluteFill} onIndexChange={setPageIndex}>
        {run.imageUrls.map((imageUrl, index) => (
          <View
            key={imageUrl}
            accessible
            role="img"
            aria-label={t('runs.picture', {number: index + 1, total: run.imageUrls.length})}
            style={styles.page}
          >
            <RunPicture imageUrl={imageUrl} iconSize={72} style={StyleSheet.absoluteFill} />
          </View>
        ))}
      </views.Pager>
      <View style={styles.overlay}>
        {credit ? (
          <AppText variant="tiny" color="white" numberOfLines={2} style={styles.credit}>
            {credit}
          </AppText>
        ) : null}
        <View style={styles.dots}>
          {run.imageUrls.map((imageUrl, index) => (
            <View key={imageUrl} style={[styles.dot, index === pageIndex && styles.currentDot]} />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii, spacing}) => ({
  frame: {aspectRatio: 7 / 6},
  page: {width: '100%', height: '100%'},
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  credit: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: spacing.sm,
    backgroundColor: colors.tabBar,
    overflow: 'hidden',
  },
  dots: {
    flexDirection: 'row',
    gap: spacing.xs,
    marginLeft: 'auto',
    padding: spacing.sm - 1,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  dot: {width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.white, opacity: 0.5},
  currentDot: {width: 16, opacity: 1},
}));
