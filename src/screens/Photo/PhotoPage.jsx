import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {ZoomView} from './ZoomView';

/** One whole photo, or a notice if its file cannot be decoded. */
export function PhotoPage({uri, label, isZoomed, onZoomChange}) {
  const {t} = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return <EmptyState icon={ImageOff} title={t('recording.photo.unreadable')} />;
  }
  return (
    <ZoomView isZoomed={isZoomed} onZoomChange={onZoomChange}>
      <Image
        accessible
        aria-label={label}
        source={{uri}}
        resizeMode="contain"
        style={styles.image}
        onError={() => setHasFailed(true)}
      />
    </ZoomView>
  );
}

const styles = StyleSheet.create({image: {flex: 1}});
