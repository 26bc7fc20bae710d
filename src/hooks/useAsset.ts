import { useEffect, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import type { AssetReader } from '../engine/types';
import { ListenerSet } from '../events/ListenerSet';

type AssetLoader<T> = (assets: AssetReader) => Promise<T>;

type AssetState<T> =
  | { status: 'loading'; value?: undefined }
  | { status: 'error'; value?: undefined; retry(): void }
  | { status: 'ready'; value: T };

/** The result of one loader, shared by every component that uses it. */
class CachedAsset<T> {
  private state: AssetState<T> = { status: 'loading' };
  private isRequested = false;
  readonly listeners = new ListenerSet();

  constructor(private readonly readValue: () => Promise<T>) {}

  getState = (): AssetState<T> => this.state;

  /** Does nothing while a load is running or after one has succeeded. */
  requestValue = async (): Promise<void> => {
    if (this.isRequested) {
      return;
    }
    this.isRequested = true;
    this.setState({ status: 'loading' });
    try {
      this.setState({ status: 'ready', value: await this.readValue() });
    } catch {
      this.isRequested = false;
      this.setState({ status: 'error', retry: this.requestValue });
    }
  };

  private setState(state: AssetState<T>): void {
    this.state = state;
    this.listeners.notify();
  }
}

const cachesByReader = new WeakMap<
  AssetReader,
  Map<AssetLoader<unknown>, CachedAsset<unknown>>
>();

function getCachedAsset<T>(
  assets: AssetReader,
  loader: AssetLoader<T>,
): CachedAsset<T> {
  const cache = cachesByReader.get(assets) ?? new Map();
  cachesByReader.set(assets, cache);
  if (!cache.has(loader)) {
    cache.set(loader, new CachedAsset(() => loader(assets)));
  }
  return cache.get(loader);
}

/** Loads an asset once `isNeeded`. `loader` is the cache key, so declare it at module level. */
export function useAsset<T>(
  loader: AssetLoader<T>,
  isNeeded = true,
): AssetState<T> {
  const asset = getCachedAsset(useServices().assets, loader);
  useEffect(() => {
    if (isNeeded) {
      asset.requestValue();
    }
  }, [asset, isNeeded]);
  return useSyncExternalStore(asset.listeners.subscribe, asset.getState);
}
