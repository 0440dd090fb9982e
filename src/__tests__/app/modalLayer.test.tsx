import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ModalLayer } from '../../components/common/ModalLayer';
import { ToastHost } from '../../components/common/ToastHost';
import { showToast } from '../../utils/toast';

jest.useFakeTimers();

const Tab = createBottomTabNavigator();
const navigationRef = createNavigationContainerRef();

function Modals({ visibleNames }) {
  const renderModal = (name) => (
    <ModalLayer label={name} isVisible={visibleNames.includes(name)} onClose={jest.fn()}>
      <Text testID="modal-name">{name}</Text>
    </ModalLayer>
  );
  return (
    <NavigationContainer ref={navigationRef}>
      <ToastHost />
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={() => null}>
        <Tab.Screen name="Submit">
          {() => (
            <>
              {renderModal('dialog')}
              {renderModal('sheet')}
            </>
          )}
        </Tab.Screen>
        <Tab.Screen name="Home">{() => renderModal('menu')}</Tab.Screen>
      </Tab.Navigator>
    </NavigationContainer>
  );
}

const getPresentedNames = () =>
  screen.queryAllByTestId('modal-name').map(({ props }) => props.children);

test('a sibling waits until the presented modal is dismissed', () => {
  render(<Modals visibleNames={['sheet']} />);
  screen.rerender(<Modals visibleNames={['sheet', 'dialog']} />);
  expect(getPresentedNames()).toEqual(['sheet']);

  screen.rerender(<Modals visibleNames={['dialog']} />);
  expect(getPresentedNames()).toEqual(['dialog']);
});

test('a toast shown over a modal remains after it closes', () => {
  render(<Modals visibleNames={['sheet']} />);
  act(() => showToast('Report sent'));
  expect(screen.getByLabelText('sheet')).toHaveTextContent(/Report sent/);

  screen.rerender(<Modals visibleNames={[]} />);
  expect(screen.getByText('Report sent')).toBeOnTheScreen();
});

test('a modal releases the lock while its screen is covered, and returns with the screen', () => {
  render(<Modals visibleNames={['dialog', 'menu']} />);
  expect(getPresentedNames()).toEqual(['dialog']);

  act(() => navigationRef.navigate('Home'));
  expect(getPresentedNames()).toEqual(['menu']);

  act(() => navigationRef.navigate('Submit'));
  expect(getPresentedNames()).toEqual(['dialog']);
});
