import {ScrollView} from 'react-native';
import {createStyleHook} from '../../theme';

/** Fills an InstrumentPage, and scrolls when the phone is too small for `children`. */
export function InstrumentContent({children}) {
  const styles = useStyles();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.page, paddingTop: spacing.sm},
}));
