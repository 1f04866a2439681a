import { fireEvent, screen } from '@testing-library/react-native';
import type { Ref } from 'react';

import { MarketplaceWebView } from '../../src/components/MarketplaceWebView';
import { WebPage } from '../../src/services/device/WebPage';
import { installBackButton } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';
import { createTestServices } from '../support/testServices';

const mockGoBack = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual<typeof import('react')>('react');
  const { View } = jest.requireActual<typeof import('react-native')>('react-native');
  return {
    WebView({ ref, ...props }: { ref: Ref<unknown> }) {
      useImperativeHandle(ref, () => ({ goBack: mockGoBack }));
      return <View testID="web-view" {...props} />;
    },
  };
});

function PageScreen() {
  return <MarketplaceWebView url="https://marketplace.example/login" onNavigate={jest.fn()} />;
}

async function renderPage({ canGoBack }: { canGoBack: boolean }) {
  const { services, device } = await createTestServices();
  Object.assign(device, { WebPage });
  await renderScreen(PageScreen, services);
  fireEvent(screen.getByTestId('web-view'), 'navigationStateChange', { canGoBack, loading: false });
}

const pressBackButton = installBackButton();

test("Android's back button opens the previous web page", async () => {
  await renderPage({ canGoBack: true });

  pressBackButton();

  expect(mockGoBack).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});

test("Android's back button leaves the screen from the first web page", async () => {
  await renderPage({ canGoBack: false });

  pressBackButton();

  expect(screen.getByText('Previous screen')).toBeVisible();
});
