import { fireEvent, render, screen } from '@testing-library/react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { FormScreen } from './FormScreen';
import { Text } from './Text';

test('keeps the focused field clear of the footer that rides on the keyboard', () => {
  const footerHeight = 120;
  render(<FormScreen footer={<Text>Save</Text>}>{null}</FormScreen>);

  fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: footerHeight } } });

  expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBeGreaterThan(footerHeight);
});
