import {render, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';

it('sets no line height on text that shrinks to fit', () => {
  render(<AppText adjustsFontSizeToFit>5.3</AppText>);

  expect(StyleSheet.flatten(screen.getByText('5.3').props.style)).not.toHaveProperty('lineHeight');
});
