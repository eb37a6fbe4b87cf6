import { render, screen, userEvent } from '@testing-library/react-native';

import { TextField } from './TextField';
import { TypingListenerContext } from './TypingListenerContext';

test('each typed character calls the typing listener', async () => {
  const typingListener = jest.fn();
  render(
    <TypingListenerContext value={typingListener}>
      <TextField label="Note" />
    </TypingListenerContext>
  );
  await userEvent.type(screen.getByLabelText('Note'), 'rye');
  expect(typingListener).toHaveBeenCalledTimes(3);
});
