import { Platform } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { dismissNotice, useNotices } from '../../stores/notices';
import { styles } from '../../styles/common/NoticeBar.styles';
import { useAnnouncement } from './useAnnouncement';

const SHOWN_MS = 6000;

export function NoticeBar() {
  const notice = useNotices((state) => state.notice);
  // A Snackbar is a live region, which iOS does not have.
  useAnnouncement(Platform.OS === 'ios' && notice?.message);
  if (!notice) return null;
  return (
    <Portal>
      <Snackbar
        key={notice.message}
        visible
        duration={SHOWN_MS}
        action={notice.action && { ...notice.action, contentStyle: styles.action }}
        onDismiss={dismissNotice}
        wrapperStyle={styles.aboveButtons}
        testID="notice"
      >
        {notice.message}
      </Snackbar>
    </Portal>
  );
}
