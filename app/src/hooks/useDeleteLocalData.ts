import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { deleteUserData } from '../storage/deleteUserData';
import { settingsQueryKey } from './queryClient';
import { useAppContext } from './useAppContext';

export function useDeleteLocalData() {
  const { database, services } = useAppContext();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const route = useRoute();

  /** The other tabs get new route keys and remount, which discards the text typed in them. */
  function resetOtherTabs() {
    navigation.dispatch(CommonActions.reset({ routes: [route] }));
  }

  async function dropCachedQueries() {
    // The settings are read again instead of reset, since a reset would suspend the whole app.
    void queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== settingsQueryKey[0] });
    await queryClient.invalidateQueries({ queryKey: settingsQueryKey });
  }

  return useMutation({
    mutationFn: async () => {
      await deleteUserData(database);
      resetOtherTabs();
      await dropCachedQueries();
      await Promise.all([services.photoFiles.deleteAll(), services.clearImageCache()]);
    },
  });
}
