import { waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { actAsNewUser } from '../support/trips';
import { withStandInBackend } from '../support/backend';
import { FLORENCE, openEditor, pressLabel, pressText, ROME, taken } from './support';

withStandInBackend();

test('the menu hands the route to the share sheet as a GPX file', async () => {
  actAsNewUser();
  await openEditor([taken('1 10:00', ROME), taken('2 10:00', FLORENCE)]);
  await pressLabel('More');
  await pressText('Export route (GPX)');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [[uri, options]] = shareAsync.mock.calls;
  expect(uri).toMatch(/\.gpx$/);
  expect(options).toMatchObject({ mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' });
  const text = new TextDecoder().decode(await new File(uri).bytes());
  expect(text.match(/<wpt |<trkseg>/g)).toEqual(['<wpt ', '<wpt ', '<trkseg>']);
});
