import { updateProfile } from '@golf/domain/profile';
import { fireEvent, screen } from '@testing-library/react-native';

import { openStoredAccount, renderApp } from '../../../test/render-app.tsx';
import { createTestServices } from '../../../test/test-services.ts';
import { commitPullPage } from '../../sync/server-changes.ts';

async function reviewRejectedChange() {
  const services = createTestServices();
  await renderApp({ services });
  const store = openStoredAccount(services);
  store.enqueueMutation(updateProfile, { displayName: 'Ada' });
  store.commitChange({
    savedEntries: [
      { ...store.getOutbox()[0], rejection: { code: 'invalid', message: 'That name is not allowed.' } },
    ],
  });
  await screen.unmount();
  await renderApp({ services });
  await fireEvent.press(await screen.findByRole('button', { name: 'Review' }));
  return services;
}

it('asks for an update when a pulled document is unreadable', async () => {
  const services = createTestServices();
  const changes = [{ entityType: 'newerType', entityId: 'a', document: { id: 'a' } }];
  commitPullPage(
    openStoredAccount(services),
    { cursor: 1, syncEpoch: 'a', hasMore: false, changes },
    services.clock.getNow(),
  );

  await renderApp({ services });

  expect(await screen.findByText(/need a newer app/)).toBeOnTheScreen();
});

it('shows the reason for a rejection', async () => {
  await reviewRejectedChange();

  expect(screen.getByText('That name is not allowed.')).toBeOnTheScreen();
});

it('queues a rejected change again on Retry', async () => {
  const services = await reviewRejectedChange();

  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(openStoredAccount(services).getOutbox()).toMatchObject([
    { rejection: null, mutation: { args: { displayName: 'Ada' } } },
  ]);
});
