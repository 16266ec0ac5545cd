import { screen } from 'expo-router/testing-library';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** The content of every rendered text element, in order. */
export function getTexts() {
  return screen.queryAllByText(/./).map(({ props }) => props.children);
}

/** The ids of the cards that the grid has rendered, in order. */
export function getGridCardIds() {
  return screen
    .getAllByTestId(/^card-(?!grid)/)
    .map((card) => card.props.testID.replace('card-', ''));
}
