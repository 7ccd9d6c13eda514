import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {createStyleHook, useTheme} from '../../theme';

const MAX_QUERY_LENGTH = 80;

export function SearchField({value, onChange}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <Search size={18} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={t('runs.searchPlaceholder')}
        placeholder={t('runs.searchPlaceholder')}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        value={value}
        onChangeText={onChange}
      />
      {value === '' ? null : (
        <IconButton
          icon={X}
          label={t('runs.clearSearch')}
          variant="plain"
          color="textSecondary"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors, fonts, radii, spacing}) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.page,
    marginBottom: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
