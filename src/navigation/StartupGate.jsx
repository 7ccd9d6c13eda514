import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {FailurePage} from '../components/FailurePage';
import {SledMark} from '../components/SledMark';
import {NoticeScreen} from '../screens/Notice/NoticeScreen';
import {selectSettings} from '../store/settingsSlice';
import {selectStartupStatus, startApp} from '../store/startupSlice';
import {createStyleHook, useTheme} from '../theme';

/** Shows `children` once the device's data is loaded and the first launch notice is acknowledged. */
export function StartupGate({children}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const dispatch = useDispatch();
  const status = useSelector(selectStartupStatus);
  const isAcknowledged = useSelector(state => selectSettings(state).noticeAcknowledged);

  if (status === 'loading') {
    return (
      <View style={styles.launch}>
        <SledMark size={96} color={colors.accentText} />
      </View>
    );
  }
  if (status === 'failed') {
    return (
      <FailurePage
        title={t('common.failure.storageTitle')}
        message={t('common.failure.storageMessage')}
        actionLabel={t('common.retry')}
        onAction={() => dispatch(startApp())}
      />
    );
  }
  return isAcknowledged ? children : <NoticeScreen />;
}

const useStyles = createStyleHook(({colors}) => ({
  launch: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page},
}));
