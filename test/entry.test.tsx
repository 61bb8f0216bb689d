import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

describe('the production entry without settings', () => {
  it('names the missing variables on screen', async () => {
    const [App] = registerRootComponent.mock.lastCall;
    render(<App />);
    expect(
      await screen.findByText(/EXPO_PUBLIC_FIREBASE_API_KEY/, {}, { timeout: 30_000 }),
    ).toBeOnTheScreen();
  });
});
