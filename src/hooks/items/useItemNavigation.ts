import { useNavigation } from '@react-navigation/native';

import type { Item } from '../../services/api/types';

/** Returns a function that opens an item. One that has not been generated is still a group of its batch. */
export function useItemNavigation(): (item: Item) => void {
  const navigation = useNavigation();
  return ({ id, batchId, status }) => {
    if (status === 'draftLocal') navigation.navigate('Grouping', { batchId });
    else navigation.navigate('ItemEditor', { itemId: id });
  };
}
