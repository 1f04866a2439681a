import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import type { Services } from '../../services/services';
import { checkSavedSearches, SAVED_SEARCHES_KEY } from '../../store/alerts/searchChecks';
import type { SearchCriteria } from '../../store/alerts/searchCriteria';
import { useServices } from '../useServices';

export type SavedSearch = Schemas['SavedSearch'];
type SearchEdit = SearchCriteria & Pick<SavedSearch, 'id' | 'enabled'>;

async function updateCachedSearches(
  { queryClient }: Services,
  updateSearches: (searches: SavedSearch[]) => SavedSearch[],
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: SAVED_SEARCHES_KEY });
  queryClient.setQueryData<SavedSearch[]>(SAVED_SEARCHES_KEY, (searches = []) => updateSearches(searches));
}

/** One page holds all the searches that an account can have. */
export function useSavedSearches(): UseQueryResult<SavedSearch[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: SAVED_SEARCHES_KEY,
    queryFn: async () => (await readData(api.GET('/saved-searches'))).results,
  });
}

export function useSearchSave(): UseMutationResult<SavedSearch, Error, SearchEdit> {
  const services = useServices();
  return useMutation({
    scope: { id: 'savedSearches' },
    mutationFn({ id, keywords, brand, size, maxPrice, enabled }) {
      const body = { keywords, brand, size, maxPrice, enabled };
      return readData(services.api.PUT('/saved-searches/{id}', { params: { path: { id } }, body }));
    },
    async onSuccess(savedSearch) {
      await updateCachedSearches(services, (searches) =>
        searches.some(({ id }) => id === savedSearch.id)
          ? searches.map((search) => (search.id === savedSearch.id ? savedSearch : search))
          : [savedSearch, ...searches],
      );
      void checkSavedSearches(services);
    },
  });
}

export function useSearchDeletion(): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({
    async mutationFn(id) {
      await readData(services.api.DELETE('/saved-searches/{id}', { params: { path: { id } } }));
      await updateCachedSearches(services, (searches) => searches.filter((search) => search.id !== id));
    },
  });
}
