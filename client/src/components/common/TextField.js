import PropTypes from 'prop-types';
import { Text, TextInput, View } from 'react-native';
import { textFieldStyles as styles } from '../../styles/common';
import { colors, text } from '../../theme';
import { useAnnouncement } from './useAnnouncement';

/** A labelled input with its error or hint beneath. `onPrimary` suits a burgundy page. */
export function TextField({ label, error, hint, onPrimary, ...rest }) {
  useAnnouncement(error);
  const light = onPrimary && styles.onPrimary;
  return (
    <View style={styles.field}>
      <Text style={[text.label, light]}>{label}</Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        style={[styles.input, error && styles.invalid]}
        {...rest}
      />
      {error ? (
        <Text role="alert" style={[text.label, styles.error, light]}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text style={[text.secondary, light]}>{hint}</Text> : null}
    </View>
  );
}

TextField.propTypes = {
  label: PropTypes.string.isRequired,
  error: PropTypes.string,
  hint: PropTypes.string,
  onPrimary: PropTypes.bool,
};
