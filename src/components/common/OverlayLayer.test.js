import { render, screen } from '@testing-library/react-native';
import { OverlayLayer } from './OverlayLayer';

function renderLayer({ isOpen }) {
  render(
    <OverlayLayer
      isOpen={isOpen}
      isTopmost
      durationMs={200}
      onClosed={jest.fn()}
    />,
  );
}

test('a closing overlay blocks touches', () => {
  renderLayer({ isOpen: false });

  expect(screen.getByTestId('touch-blocker')).toBeOnTheScreen();
});

test('an open overlay does not block touches', () => {
  renderLayer({ isOpen: true });

  expect(screen.queryByTestId('touch-blocker')).not.toBeOnTheScreen();
});
