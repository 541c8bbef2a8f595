// Plays the page inside the WebView, over the real bridge of Expo's DOM components.
import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';

const webView = () => screen.getByTestId('web-view').props;

function messagesIn(scripts) {
  return scripts.map((script) => JSON.parse(script.match(/"\$\$dom_event",(.*)\)\);/)[1]).detail);
}

/** The props as they last arrived in the page. */
export const stageProps = () =>
  messagesIn(webView().scripts).findLast(({ type }) => type === '$$props').data.props;

export const stageStoryboard = () => JSON.parse(stageProps().storyboardJson);

/** Calls a function prop from the page, and gives the answer that is sent back. */
export async function callApp(actionId, ...args) {
  const { onMessage, scripts } = webView();
  const uid = randomUUID();
  const data = JSON.stringify({ type: '$$native_action', data: { uid, actionId, args } });
  await act(async () => onMessage({ nativeEvent: { data } }));
  const answer = messagesIn(scripts).find((message) => message.data.uid === uid)?.data;
  if (answer?.error) throw new Error(answer.error.message);
  return answer?.result;
}
