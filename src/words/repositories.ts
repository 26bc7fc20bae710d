import type { SharedStore } from '../native/services';
import { HiddenWordRepository } from './HiddenWordRepository';
import { UserWordRepository } from './UserWordRepository';

export interface WordRepositories {
  userWords: UserWordRepository;
  hiddenWords: HiddenWordRepository;
}

const repositoriesByStore = new WeakMap<SharedStore, WordRepositories>();

/** Callers share the repositories of `store`, so each value is parsed once. */
export function getWordRepositories(store: SharedStore): WordRepositories {
  let repositories = repositoriesByStore.get(store);
  if (!repositories) {
    const hiddenWords = new HiddenWordRepository(store);
    const userWords = new UserWordRepository(store, hiddenWords);
    repositories = { userWords, hiddenWords };
    repositoriesByStore.set(store, repositories);
  }
  return repositories;
}
