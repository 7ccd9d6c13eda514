import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Square from 'lucide-react-native/icons/square';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FigureRow} from '../../components/FigureRow';
import {HeroCard} from '../../components/HeroCard';
import {IconButton} from '../../components/IconButton';
import {PauseButton} from '../../components/PauseButton';
import {RecordingDot} from '../../components/RecordingDot';
import {useElapsedTime} from '../../hooks/useElapsedTime';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {ROUTES} from '../../navigation/routes';
import {selectRecording} from '../../store/recordingSlice';
import {createStyleHook} from '../../theme';

/** The card with the clock, the figures and the controls. */
export function RecordingPanel({track, altM, photoCount, onStop}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const {formatKilometers, formatNumber} = useFormatters();
  const isRecording = track.state === 'recording';
  const hasSegment = useSelector(state => selectRecording(state).lastPointAtMs !== null);
  const shownState = isRecording && !hasSegment ? 'waiting' : track.state;
  const stopProps = {
    icon: Square,
    label: t('recording.stop'),
    variant: 'secondary',
    size: 'glove',
    onPress: onStop,
  };
  const figures = [
    {label: t('recording.distance'), unit: 'km', value: formatKilometers(track.distanceM, 2)},
    {label: t('recording.ascent'), unit: 'm', value: formatNumber(track.ascentM)},
    {label: t('recording.altitude'), unit: 'm', value: formatNumber(altM)},
  ];

  return (
    <HeroCard>
      <View>
        <View style={styles.state}>
          <RecordingDot isRecording={isRecording} />
          <AppText role="heading" variant="captionStrong" color={isRecording ? 'text' : 'warning'}>
            {t(`recording.state.${shownState}`)}
          </AppText>
        </View>
        <Clock track={track} variant={isNarrow ? 'figure' : 'display'} />
      </View>
      <FigureRow figures={figures} />
      <View style={styles.controls}>
        <IconButton
          icon={Camera}
          label={t('recording.camera.open')}
          variant="secondary"
          size="glove"
          onPress={() => navigation.navigate(ROUTES.camera)}
        >
          {photoCount > 0 ? (
            <View aria-hidden style={styles.badge}>
              <AppText variant="tiny" color="black">
                {photoCount}
              </AppText>
            </View>
          ) : null}
        </IconButton>
        <PauseButton hasLabel isRecording={isRecording} style={styles.pause} />
        {isNarrow ? <IconButton isFilled {...stopProps} /> : <Button {...stopProps} />}
      </View>
    </HeroCard>
  );
}

function Clock({track, variant}) {
  const {t} = useTranslation();
  const elapsedTime = useElapsedTime(track);
  return (
    <View accessible role="timer" aria-label={`${t('recording.elapsedTime')}: ${elapsedTime}`}>
      <AppText
        variant={variant}
        color={track.state === 'recording' ? 'text' : 'textSecondary'}
        numberOfLines={1}
      >
        {elapsedTime}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii, spacing}) => ({
  state: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  controls: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs},
  pause: {flex: 1},
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
}));
