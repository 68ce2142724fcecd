import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import MainTabBar from '../../components/MainTabBar';

jest.mock('@react-navigation/native', () => ({ useNavigation: () => ({}) }));
jest.mock('../../hooks/useBusinesses', () => ({ useOwnedBusinesses: () => ({ data: [{ liveUntilMs: null }] }) }));

test.each([
  [320, 11, 56],
  [360, 12, 66],
])(
  'at a width of %i, an owner’s labels have size %i and Go Live has width %i',
  async (width, fontSize, buttonWidth) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), width, fontScale: 1 } });

    render(<MainTabBar selectedName="Map" onSelect={() => {}} />);

    expect(await screen.findByText('Following')).toHaveStyle({ fontSize });
    expect(screen.getByRole('button', { name: 'Go Live' })).toHaveStyle({ width: buttonWidth });
  },
);
