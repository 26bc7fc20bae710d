import { useEffect, useState, useSyncExternalStore } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { loadLanguageData } from '../../engine/suggestions/LanguageData';
import type { LayoutId } from '../../engine/types';
import { useAsset } from '../../hooks/useAsset';
import { getWordRepositories } from '../../words/repositories';
import { KeyboardController, type KeyboardState } from './KeyboardController';
import type { TypingAssets } from './TypingAssetsLoader';

export interface KeyboardBinding {
  assets: TypingAssets;
  controller: KeyboardController;
  state: KeyboardState;
  /** Present while the dictionary has failed to load. */
  retryDictionary?: () => void;
}

/** Parsing the dictionary blocks the JavaScript thread. */
export type DictionaryLoading = 'onMount' | 'onFirstKey';

/** Creates a controller that follows `layout`, the settings and the stored words. */
export function useKeyboardController(
  assets: TypingAssets,
  layout: LayoutId,
  dictionaryLoading: DictionaryLoading,
): KeyboardBinding {
  const { store } = useServices();
  const settings = useSettings();
  const [controller] = useState(
    () =>
      new KeyboardController(
        assets.transliterator,
        getWordRepositories(store),
        settings,
        layout,
      ),
  );
  const state = useSyncExternalStore(
    controller.listeners.subscribe,
    controller.getState,
  );
  const languageData = useAsset(
    loadLanguageData,
    dictionaryLoading === 'onMount' || state.editor.text !== '',
  );

  useEffect(() => controller.setLayout(layout), [controller, layout]);
  useEffect(() => controller.setSettings(settings), [controller, settings]);
  useEffect(
    () => store.subscribe(controller.invalidateSuggester),
    [controller, store],
  );
  useEffect(() => {
    if (languageData.value) {
      controller.setLanguageData(languageData.value);
    }
  }, [controller, languageData.value]);

  return {
    assets,
    controller,
    state,
    retryDictionary:
      languageData.status === 'error' && settings.suggestions
        ? languageData.retry
        : undefined,
  };
}
