import { render } from '@testing-library/react-native';
import { WebView, type WebViewProps } from 'react-native-webview';

import { HtmlPreview } from './HtmlPreview';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

type LoadRequest = Parameters<NonNullable<WebViewProps['onShouldStartLoadWithRequest']>>[0];

function renderPreview(): WebViewProps {
  render(<HtmlPreview html="<p>Report</p>" accessibilityLabel="Preview" />);
  return (WebView as unknown as jest.Mock).mock.lastCall[0];
}

test('shows the document with scripts turned off', () => {
  expect(renderPreview()).toMatchObject({ source: { html: '<p>Report</p>' }, javaScriptEnabled: false });
});

test.each([
  ['about:blank', true],
  ['https://example.de', false],
])('answers a load of %s with %s', (url, isAllowed) => {
  expect(renderPreview().onShouldStartLoadWithRequest?.({ url } as LoadRequest)).toBe(isAllowed);
});
