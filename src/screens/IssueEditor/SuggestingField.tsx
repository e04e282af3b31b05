import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ChipRow } from 'src/components/ChipRow';
import { FilterChip } from 'src/components/FilterChip';
import { TextField, type TextFieldProps } from 'src/components/TextField';
import {
  findSuggestions,
  rankSuggestions,
  type Suggestion,
  type SuggestionField,
} from 'src/domain/suggestions';
import { useWorkspace } from 'src/hooks/useWorkspace';
import { listGroupIssues } from 'src/store/queries';
import { SPACING } from 'src/theme/tokens';

/** A read-only field cannot be scrolled sideways, so longer text wraps. */
const MAX_ONE_LINE_LENGTH = 32;

interface SuggestingFieldProps extends TextFieldProps {
  groupId: string;
  field: SuggestionField;
  value: string;
  /** Shows suggestions from the start. Otherwise they appear on focus. */
  isInitiallyOpen: boolean;
  onChangeText(text: string): void;
  onSelectSuggestion(suggestion: Suggestion): void;
}

/** A text field above one-tap suggestions from the group's history. */
export function SuggestingField({
  groupId,
  field,
  isInitiallyOpen,
  onChangeText,
  onSelectSuggestion,
  ...fieldProps
}: SuggestingFieldProps): ReactElement {
  const { label, value, readOnly } = fieldProps;
  const workspace = useWorkspace();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  // Only typing filters the suggestions, so a chosen or carried-over value can
  // be replaced with one tap.
  const [typedText, setTypedText] = useState('');
  // Deferred, so that ranking a large group does not delay the camera.
  const canSuggest = useDeferredValue(isOpen && !readOnly, false);
  const rankedSuggestions = useMemo(
    () =>
      canSuggest
        ? rankSuggestions(listGroupIssues(workspace, groupId), field)
        : [],
    [canSuggest, workspace, groupId, field],
  );
  const suggestions = useMemo(
    () =>
      findSuggestions(rankedSuggestions, typedText).filter(
        ({ text }) => text !== value,
      ),
    [rankedSuggestions, typedText, value],
  );

  return (
    <View style={styles.container}>
      <TextField
        {...fieldProps}
        multiline={readOnly && value.length > MAX_ONE_LINE_LENGTH}
        returnKeyType="done"
        onFocus={() => setIsOpen(true)}
        onChangeText={text => {
          setTypedText(text);
          onChangeText(text);
        }}
      />
      {suggestions.length > 0 && (
        // The key scrolls back to the start when the best suggestion changes.
        <ChipRow
          key={suggestions[0].searchText}
          label={`Suggested ${label.toLowerCase()}s`}
        >
          {suggestions.map(suggestion => (
            <FilterChip
              key={suggestion.searchText}
              label={suggestion.text}
              icon={suggestion.useCount > 0 ? 'clock-rotate-left' : undefined}
              onPress={() => {
                Keyboard.dismiss();
                onSelectSuggestion(suggestion);
              }}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.xs } });
