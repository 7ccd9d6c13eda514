import {useTranslation} from 'react-i18next';
import {FlatList, Image} from 'react-native';
import {Card} from '../../components/Card';
import {Touchable} from '../../components/Touchable';
import {useFormatters} from '../../hooks/useFormatters';
import {createStyleHook} from '../../theme';

/** Reaches every photo, also one without a position or under another one's pin. */
export function PhotoStrip({photos, onSelect}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatTime} = useFormatters();

  const renderPhoto = ({item: photo, index}) => (
    <Touchable
      aria-label={t('tracks.photos.item', {number: index + 1, time: formatTime(photo.takenAtMs)})}
      onPress={() => onSelect(photo)}
    >
      <Image source={{uri: photo.uri}} resizeMethod="resize" style={styles.thumbnail} />
    </Touchable>
  );

  return (
    <Card title={t('tracks.photos.title')} detail={String(photos.length)}>
      <FlatList
        horizontal
        data={photos}
        renderItem={renderPhoto}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({colors, radii, spacing}) => ({
  list: {marginHorizontal: -spacing.lg},
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  thumbnail: {width: 96, height: 96, borderRadius: radii.thumbnail, backgroundColor: colors.inset},
}));
