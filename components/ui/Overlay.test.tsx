import { render } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { Overlay } from './Overlay';

test("leaves Android's back button with the top overlay when the one beneath renders again", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const dismissDialog = jest.fn();
  const buildOverlays = () => (
    <>
      <Overlay onDismiss={jest.fn()}>{null}</Overlay>
      <Overlay onDismiss={dismissDialog}>{null}</Overlay>
    </>
  );
  render(buildOverlays()).rerender(buildOverlays());

  addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(dismissDialog).toHaveBeenCalled();
});
