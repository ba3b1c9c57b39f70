import type { Storage } from 'redux-persist';

import type { TokenStorage } from '@/services/AppServices';

const TOKEN_KEY = 'sidestand.token';

export function createMemoryStorage(): Storage & { items: Map<string, string> } {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export function createTokenStorageStandIn(storage: Storage): TokenStorage {
  return {
    loadToken: () => storage.getItem(TOKEN_KEY),
    saveToken: (token) => storage.setItem(TOKEN_KEY, token),
    deleteToken: () => storage.removeItem(TOKEN_KEY),
  };
}
