import { createMutationQueue } from './mutationQueue';
import { createQueryClient, persistQueries } from './queryClient';
import { clearStorage, openStorage } from './storage';

/** Opens what the phone holds for one account. It makes no request. */
export async function openUserData(userId, api) {
  const storage = await openStorage(getUserScope(userId));
  const queue = createMutationQueue({ api, storage });
  const queryClient = createQueryClient();
  const stopPersistingQueries = await persistQueries(queryClient, storage);

  return {
    storage,
    queue,
    queryClient,

    async close() {
      queue.pause();
      stopPersistingQueries();
      await storage.close();
    },
  };
}

/** Removes everything that the phone holds for one account. Close its data first. */
export async function clearUserData(userId, { notifications, photos, sharing }) {
  await Promise.all([
    clearStorage(getUserScope(userId)),
    notifications.clearAll(),
    photos.removeAllPhotos(),
    sharing.removeSharedFiles(),
  ]);
}

function getUserScope(userId) {
  return `user/${userId}`;
}
