import Heart from 'lucide-react-native/icons/heart';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from '../../components/IconButton';
import {showToast} from '../../components/showToast';
import {useServices} from '../../services/ServicesContext';
import {selectFavoriteRunIds, setFavorite} from '../../store/favoritesSlice';

export function FavoriteButton({runId}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {haptics} = useServices();
  const isFavorite = useSelector(state => selectFavoriteRunIds(state).includes(runId));

  async function handlePress() {
    haptics.trigger('selection');
    try {
      await dispatch(setFavorite(runId, !isFavorite));
    } catch {
      showToast(t('common.saveFailed'), 'error');
    }
  }

  return (
    <IconButton
      icon={Heart}
      label={t(isFavorite ? 'runs.removeFavorite' : 'runs.addFavorite')}
      color={isFavorite ? 'runLine' : 'text'}
      isFilled={isFavorite}
      onPress={handlePress}
    />
  );
}
