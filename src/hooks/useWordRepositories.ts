import { useServices } from '../context/ServicesContext';
import {
  getWordRepositories,
  type WordRepositories,
} from '../words/repositories';

export function useWordRepositories(): WordRepositories {
  return getWordRepositories(useServices().store);
}
