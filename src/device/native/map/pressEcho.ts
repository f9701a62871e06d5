import { createContext } from 'react';
import { Platform } from 'react-native';
import type { MapPressEvent } from 'react-native-maps';

/** Apple's map reports a tap only once it has ruled out a double tap. */
const LATE_ECHO_MS = 800;

interface EchoFilter {
  markerPressed(): void;
  isEcho(press: MapPressEvent['nativeEvent']): boolean;
}

/** A tap on a marker can reach the map too: tagged as such, or on iOS as one late plain press. */
export const createEchoFilter = (): EchoFilter => {
  let expectedUntil = 0;
  return {
    markerPressed() {
      expectedUntil = Platform.OS === 'ios' ? Date.now() + LATE_ECHO_MS : 0;
    },
    isEcho({ action }) {
      if (action === 'marker-press') {
        return true;
      }
      const expected = Date.now() < expectedUntil;
      expectedUntil = 0;
      return expected;
    },
  };
};

export const EchoFilterContext = createContext<EchoFilter | null>(null);
