import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { keepNoticesAbove } from '../../stores/notices';
import { pageStyles as styles } from '../../styles/common';
import { colors, space, text } from '../../theme';
import { goBack } from '../../utils/goBack';
import { IconButton } from './IconButton';

function Footer({ children }) {
  const [height, setHeight] = useState(0);
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? keepNoticesAbove(height) : undefined), [isFocused, height]);
  return (
    <View
      style={styles.footer}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      testID="page-footer"
    >
      {children}
    </View>
  );
}

Footer.propTypes = { children: PropTypes.node };

/**
 * A screen under the burgundy header. A tab's page has no back button; `scroll` pads and scrolls
 * the content; `footer` stays in view above the keyboard and the home bar.
 */
export function Page({ title, isTab, onBack, actions, scroll, footer, children, testID }) {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page} testID={testID}>
      {isFocused ? <StatusBar style="light" /> : null}
      <View
        style={[styles.header, isTab && styles.tabHeader, { paddingTop: insets.top + space.md }]}
      >
        {isTab ? null : (
          <IconButton
            icon="arrow-back"
            label="Back"
            color={colors.onPrimary}
            onPress={onBack ?? (() => goBack(navigation))}
          />
        )}
        <Text role="heading" style={[text.header, styles.title]} numberOfLines={1}>
          {title}
        </Text>
        {actions}
      </View>
      <View style={[styles.page, !isTab && { marginBottom: insets.bottom }]}>
        {scroll ? (
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          <View style={styles.page}>{children}</View>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

Page.propTypes = {
  title: PropTypes.string.isRequired,
  isTab: PropTypes.bool,
  onBack: PropTypes.func,
  actions: PropTypes.node,
  scroll: PropTypes.bool,
  footer: PropTypes.node,
  children: PropTypes.node,
  testID: PropTypes.string,
};
