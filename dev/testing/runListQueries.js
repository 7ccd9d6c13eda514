import {screen} from '@testing-library/react-native';

/** Returns the accessible names of the run rows from top to bottom, with plain spaces. */
export function getRunRowLabels() {
  // FlashList recycles its cells, so their order in the tree is not their order on screen.
  const getIndex = element => element.props.index ?? getIndex(element.parent);
  return screen
    .queryAllByTestId('run-row')
    .sort((first, second) => getIndex(first) - getIndex(second))
    .map(row => row.props.accessibilityLabel.replace(/\u00A0/g, ' '));
}

export function getRunRowNames() {
  return getRunRowLabels().map(label => label.split(', ')[0]);
}

export async function openRunDetail(user, runName) {
  await user.press(await screen.findByRole('button', {name: new RegExp(`^${runName},`)}));
  await screen.findByRole('img', {name: /^(Elevation profile|Höhenprofil)/});
}
