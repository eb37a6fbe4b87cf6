import { render, screen, userEvent } from '@testing-library/react-native';

import { createBakery, redeemInvite } from '@/state/session';

import { CreateBakeryForm } from './CreateBakeryForm';
import { JoinBakeryForm } from './JoinBakeryForm';

jest.mock('@/state/session', () => ({ createBakery: jest.fn(), redeemInvite: jest.fn() }));

const FAILURE = { ok: false, code: 'unreachable', message: 'No connection' } as const;

test('typing in a field reports the form as dirty', async () => {
  const onDirtyChange = jest.fn();
  render(<CreateBakeryForm onDirtyChange={onDirtyChange} />);
  await userEvent.type(screen.getByLabelText('Bakery name'), 'Rye');
  expect(onDirtyChange).toHaveBeenLastCalledWith(true);
});

test('a failure to create a bakery is shown', async () => {
  jest.mocked(createBakery).mockResolvedValue(FAILURE);
  render(<CreateBakeryForm />);
  await userEvent.type(screen.getByLabelText('Bakery name'), 'Rye');
  await userEvent.type(screen.getByLabelText('Your name'), 'Ada', { submitEditing: true });
  expect(await screen.findByText(FAILURE.message)).toBeOnTheScreen();
});

test('a failure to join a bakery is shown', async () => {
  jest.mocked(redeemInvite).mockResolvedValue(FAILURE);
  render(<JoinBakeryForm />);
  await userEvent.type(screen.getByLabelText('Invite code'), 'ABCD2345');
  await userEvent.type(screen.getByLabelText('Your name'), 'Ada', { submitEditing: true });
  expect(await screen.findByText(FAILURE.message)).toBeOnTheScreen();
});
