import { Portal, Snackbar } from 'react-native-paper';
import { dismissNotice, useNotices } from '../../stores/notices';
import { styles } from '../../styles/common/NoticeBar.styles';

const SHOWN_MS = 6000;

export function NoticeBar() {
  const notice = useNotices((state) => state.notice);
  if (!notice) return null;
  return (
    <Portal>
      <Snackbar
        key={notice.message}
        visible
        duration={SHOWN_MS}
        action={notice.action}
        onDismiss={dismissNotice}
        wrapperStyle={styles.aboveButtons}
        testID="notice"
      >
        {notice.message}
      </Snackbar>
    </Portal>
  );
}
