import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import { KeyboardAvoidingView, ScrollView, Text, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { welcomePageStyles as styles } from '../../styles/account';
import { text } from '../../theme';

// On a shorter screen, the picture would push the form's last buttons out of sight.
const PICTURE_FROM_HEIGHT = 640;

/** The full burgundy page of the steps before the tabs. */
export function WelcomePage({ picture, title, lead, children, testID }) {
  const { height } = useWindowDimensions();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page} testID={testID}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.page}>
        <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
          <View style={styles.column}>
            {height >= PICTURE_FROM_HEIGHT ? picture : null}
            <View style={styles.words}>
              <Text role="heading" style={text.header}>
                {title}
              </Text>
              <Text style={[text.body, styles.lead]}>{lead}</Text>
            </View>
            {children}
          </View>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

WelcomePage.propTypes = {
  picture: PropTypes.node,
  title: PropTypes.string.isRequired,
  lead: PropTypes.string.isRequired,
  children: PropTypes.node,
  testID: PropTypes.string,
};
