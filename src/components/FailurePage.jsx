import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {ScrollView} from 'react-native';
import {createStyleHook} from '../theme';
import {EmptyState} from './EmptyState';

/** A whole page that reports a failure. It takes EmptyState's props. */
export function FailurePage(emptyStateProps) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState icon={TriangleAlert} {...emptyStateProps} />
    </ScrollView>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  page: {backgroundColor: colors.page},
  content: {flexGrow: 1},
}));
