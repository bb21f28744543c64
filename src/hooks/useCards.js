import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { createCard, deleteCard, getCards } from '../api/cards';
import { useApi } from '../context/ApiContext';

const CARDS_QUERY_KEY = ['cards'];

function getCardsQuery(api) {
  return { queryKey: CARDS_QUERY_KEY, queryFn: () => getCards(api) };
}

export function useCards() {
  return useQuery(getCardsQuery(useApi()));
}

/** @returns {() => Promise<import('../api/cards').Card[]>} */
export function useFetchCards() {
  const api = useApi();
  const queryClient = useQueryClient();
  return () => queryClient.fetchQuery(getCardsQuery(api));
}

export function useCreateCard() {
  return useCardMutation(
    (api, details) => createCard(api, { id: randomUUID(), ...details }),
    (cards, card) => [card, ...cards.filter(({ id }) => id !== card.id)],
  );
}

export function useDeleteCard() {
  return useCardMutation(deleteCard, (cards, _result, cardId) =>
    cards.filter(({ id }) => id !== cardId),
  );
}

function useCardMutation(sendRequest, updateCards) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess(result, variables) {
      queryClient.setQueryData(
        CARDS_QUERY_KEY,
        (cards) => cards && updateCards(cards, result, variables),
      );
    },
    // A request that timed out may still have succeeded.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: CARDS_QUERY_KEY });
    },
  });
}
