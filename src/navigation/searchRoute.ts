import { router } from 'expo-router';

export type SearchParameters = {
  /** Present when the screen opens with the keyboard. */
  focus?: 'query';
};

/** Opens All to-dos with its search field focused. */
export function openSearch(): void {
  router.navigate({ pathname: '/search', params: { focus: 'query' } satisfies SearchParameters });
}

export function openAllTodos(): void {
  router.navigate('/search');
}
