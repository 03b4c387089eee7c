import { useState } from 'react';
import { getScaleFactor, MAX_MULTIPLIER } from '../../models/scaling';
import type { Surface } from '../../models/surface';
import { createSurfaceInput, parseSurfaceInput, parsePartialSurface } from '../../models/surfaceInput';
import { useServices } from '../../services/platformContext';
import { parseQuantity } from '../../utils/numberParsing';

export type RepeatTarget = ReturnType<typeof useRepeatTarget>;

/** Holds the surface and multiplier chosen for a repeat of `source`. */
export function useRepeatTarget(source: Surface) {
  const { decimalSeparator } = useServices().locale;
  const [input, setInput] = useState(() => createSurfaceInput(source, decimalSeparator));
  const [isCustom, setIsCustom] = useState(false);
  const [multiplierText, setMultiplierText] = useState('1');

  const surface = parsePartialSurface(input, decimalSeparator);
  const isSurfaceValid = parseSurfaceInput(input, decimalSeparator) !== null;
  const areaFactor = getScaleFactor(source, surface);
  const multiplierResult = parseQuantity(multiplierText, decimalSeparator, MAX_MULTIPLIER);
  const multiplier = multiplierResult.isValid ? multiplierResult.value : null;

  return {
    input,
    surface,
    isCustom,
    multiplierText,
    needsMultiplier: isSurfaceValid && areaFactor === null,
    /** Null while a visible field is invalid. */
    scaleFactor: isSurfaceValid ? (areaFactor ?? multiplier) : null,
    setInput,
    setMultiplierText,
    selectCustomSize: () => setIsCustom(true),
    selectSurface(selectedSurface: Surface) {
      setInput(createSurfaceInput(selectedSurface, decimalSeparator));
      setIsCustom(false);
    },
  };
}
