import { fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '@/services/navigation';
import { renderApp } from '../../test/render-app';

test('a link opens its tab, and the tab bar leads to the others', async () => {
  await renderApp('/orders');
  expect(await screen.findByRole('heading', { name: 'Orders' })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('link', { name: 'Products' }));
  expect(await screen.findByRole('heading', { name: 'Products' })).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute()?.name).toBe('Products');
});
