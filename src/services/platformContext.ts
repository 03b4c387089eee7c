import { createContext, useContext } from 'react';
import { toDateString } from '../utils/dates';
import type { NativeComponents } from './nativeComponents';
import type { Services } from './services';

export type PlatformDependencies = { services: Services; nativeComponents: NativeComponents };

export const PlatformContext = createContext<PlatformDependencies | null>(null);

function usePlatformDependencies(): PlatformDependencies {
  const dependencies = useContext(PlatformContext);
  if (!dependencies) throw new Error('PlatformContext has no provider');
  return dependencies;
}

export function useServices(): Services {
  return usePlatformDependencies().services;
}

export function useNativeComponents(): NativeComponents {
  return usePlatformDependencies().nativeComponents;
}

/** Returns the local YYYY-MM-DD date at the time of the render. */
export function useCurrentDate(): string {
  return toDateString(useServices().clock.getTimestamp());
}
