import { createToastStore } from '@/stores/createToastStore';

function showToasts(...contents) {
  const store = createToastStore();
  contents.forEach(store.showToast);
  return store.getState().toasts.map(({ message }) => message);
}

const UNDO_TOAST = { message: 'Deleted Gym', actions: [{ label: 'Undo', onPress: jest.fn() }] };

it('shows a repeated message once', () => {
  expect(showToasts({ message: 'A' }, { message: 'A' })).toEqual(['A']);
});

it('keeps the Undo of each of two pins with the same name', () => {
  expect(showToasts(UNDO_TOAST, UNDO_TOAST)).toEqual(['Deleted Gym', 'Deleted Gym']);
});

it('drops a toast without actions before an older Undo', () => {
  const messages = showToasts(UNDO_TOAST, { message: 'A' }, { message: 'B' }, { message: 'C' });

  expect(messages).toEqual(['Deleted Gym', 'B', 'C']);
});

it('adds an error to three toasts with actions without dropping an Undo', () => {
  const messages = showToasts(UNDO_TOAST, UNDO_TOAST, UNDO_TOAST, { message: 'Error' });

  expect(messages).toEqual(['Deleted Gym', 'Deleted Gym', 'Deleted Gym', 'Error']);
});
