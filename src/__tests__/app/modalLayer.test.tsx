import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ModalLayer } from '../../components/common/ModalLayer';
import { ToastHost } from '../../components/common/ToastHost';
import { showToast } from '../../utils/toast';

jest.useFakeTimers();

function Modals({ visibleNames }) {
  const renderModal = (name) => (
    <ModalLayer label={name} isVisible={visibleNames.includes(name)} onClose={jest.fn()}>
      <Text testID="modal-name">{name}</Text>
    </ModalLayer>
  );
  return (
    <>
      <ToastHost />
      {renderModal('dialog')}
      {renderModal('sheet')}
    </>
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

test('a toast shown over a modal outlasts it', () => {
  render(<Modals visibleNames={['sheet']} />);
  act(() => showToast('Report sent'));
  expect(screen.getByLabelText('sheet')).toHaveTextContent(/Report sent/);

  screen.rerender(<Modals visibleNames={[]} />);
  expect(screen.getByText('Report sent')).toBeOnTheScreen();
});
