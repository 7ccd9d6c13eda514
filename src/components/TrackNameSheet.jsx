import CircleX from 'lucide-react-native/icons/circle-x';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {MAX_TRACK_NAME_LENGTH, normalizeTrackName} from '../domain/tracks/trackName';
import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';
import {useIsNarrowWindow} from '../hooks/useIsNarrowWindow';
import {createStyleHook, useTheme} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {IconButton} from './IconButton';
import {Sheet} from './Sheet';

/**
 * Asks for a track's name. If `onSave(name)` rejects, the sheet shows an error. Typed text is kept
 * until it is saved, also while the sheet is closed. `children` are further buttons.
 */
export function TrackNameSheet({overline, initialName, size, onSave, children, ...sheetProps}) {
  const {t} = useTranslation();
  const [draft, setDraft] = useState(null);
  const [error, setError] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  // On a small phone, the keyboard leaves room for only the title, the field and Save.
  const isCompact = useIsKeyboardVisible();
  const text = draft ?? initialName;

  function handleChange(nextText) {
    setDraft(nextText);
    setError(null);
  }

  async function handleSave() {
    const name = normalizeTrackName(text);
    if (name === '') {
      setError(t('recording.name.required'));
      return;
    }
    if ([...text.trim()].length > MAX_TRACK_NAME_LENGTH) {
      setError(t('recording.name.tooLong', {max: MAX_TRACK_NAME_LENGTH}));
      return;
    }
    setIsSaving(true);
    try {
      await onSave(name);
      setDraft(null);
    } catch {
      setError(t('common.saveFailed'));
    } finally {
      setIsSaving(false);
    }
  }

  const buttons = (
    <>
      <Button label={t('common.save')} size={size} isBusy={isSaving} onPress={handleSave} />
      {isCompact ? null : children}
    </>
  );

  return (
    <Sheet overline={isCompact ? null : overline} footer={buttons} {...sheetProps}>
      <NameField initialText={text} error={error} onChange={handleChange} onSubmit={handleSave} />
    </Sheet>
  );
}

// The field keeps its own text: a sheet receives new props one render late, which would move the caret.
function NameField({initialText, error, onChange, onSubmit}) {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  // A narrow field needs two lines for the suggested name. Above the keyboard, they replace the label.
  const isMultiline = useIsNarrowWindow();
  const isKeyboardVisible = useIsKeyboardVisible();
  const inputRef = useRef(null);
  const [text, setText] = useState(initialText);

  function handleChangeText(nextText) {
    setText(nextText);
    onChange(nextText);
  }

  function handleClear() {
    handleChangeText('');
    inputRef.current.focus();
  }

  return (
    <View style={styles.field}>
      {isMultiline && isKeyboardVisible ? null : (
        <AppText variant="captionStrong" color="textSecondary">
          {t('recording.name.label')}
        </AppText>
      )}
      <View style={styles.inputRow}>
        <TextInput
          ref={inputRef}
          aria-label={t('recording.name.label')}
          value={text}
          multiline={isMultiline}
          numberOfLines={isMultiline ? 2 : 1}
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          selectionColor={colors.accentText}
          style={[styles.input, error !== null && styles.invalidInput]}
          onChangeText={handleChangeText}
          onSubmitEditing={onSubmit}
        />
        {text === '' ? null : (
          <IconButton
            icon={CircleX}
            label={t('recording.name.clear')}
            variant="plain"
            color="textSecondary"
            style={styles.clear}
            onPress={handleClear}
          />
        )}
      </View>
      {error ? (
        <AppText role="alert" variant="captionStrong" color="danger">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii, spacing, touchTargets, typography}) => ({
  field: {gap: spacing.sm},
  inputRow: {justifyContent: 'center'},
  input: {
    minHeight: touchTargets.medium,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: touchTargets.small + spacing.xs,
    borderWidth: 2,
    borderColor: colors.inset,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.inset,
    color: colors.text,
    fontFamily: typography.rowTitle.fontFamily,
    fontSize: typography.rowTitle.fontSize,
  },
  invalidInput: {borderColor: colors.danger},
  clear: {position: 'absolute', right: spacing.xs},
}));
