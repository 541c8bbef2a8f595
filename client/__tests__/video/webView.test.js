import { act, render, screen } from '@testing-library/react-native';
import { VideoStage } from '../../src/components/video/VideoStage';
import { chooseCodec } from '../../src/drawing/video/canvas/encode';

const webView = () => screen.getByTestId('web-view').props;
const showStage = () => render(<VideoStage task="export" storyboardJson="{}" />);
const startLoading = (url) => act(async () => webView().onLoadStart({ nativeEvent: { url } }));

test('a WebView whose renderer is gone gives way to a new one', () => {
  showStage();
  const dead = webView().scripts;
  act(() => webView().onRenderProcessGone({ nativeEvent: { didCrash: false } }));
  expect(webView().scripts).not.toBe(dead);
});

describe('in development', () => {
  const PAGE = '<head></head><script crossorigin src="//192.168.1.5:8081/entry.bundle"></script>';
  beforeEach(() => {
    global.fetch = jest.fn(async () => ({ text: async () => PAGE }));
  });

  test('a page from the local network runs as localhost, which has an encoder', async () => {
    showStage();
    await startLoading('http://192.168.1.5:8081/_expo/@dom/WebViewStage.js?file=x');
    const { html, baseUrl } = webView().newSource;
    expect(new URL(baseUrl).hostname).toBe('localhost');
    expect(html).toContain('<base href="http://192.168.1.5:8081/">');
    expect(html).toContain('<script src="//192.168.1.5:8081/entry.bundle">');

    await startLoading(baseUrl);
    expect(fetch).toHaveBeenCalledTimes(1);
  });
});

describe('the encoder', () => {
  const SIZE = { width: 1080, height: 1920 };
  const offer = (...profiles) => {
    const isConfigSupported = async ({ codec }) => ({
      supported: profiles.includes(codec.slice(5, 7)),
    });
    globalThis.VideoEncoder = { isConfigSupported };
  };
  afterEach(() => delete globalThis.VideoEncoder);

  test.each([
    [['42', '4d', '64'], 'avc1.640028'],
    [['42', '4d'], 'avc1.4d0028'],
    [['42'], 'avc1.42e028'],
  ])('with the profiles %j is set to the best', async (profiles, codec) => {
    offer(...profiles);
    expect(await chooseCodec(SIZE)).toBe(codec);
  });

  test('is said to be missing where no profile is offered', async () => {
    offer();
    await expect(chooseCodec(SIZE)).rejects.toThrow('no video encoder');
  });
});
