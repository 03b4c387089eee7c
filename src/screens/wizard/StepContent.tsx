import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInLeft, FadeInRight } from 'react-native-reanimated';
import { isStepAfter, type DraftSession, type WizardStep } from '../../models/draft';
import type { DraftErrors } from '../../models/draftValidation';
import { MOTION_DURATION_MS } from '../../theme/layout';
import { BasicsStep } from './basics/BasicsStep';
import { NotesStep } from './notes/NotesStep';
import { PhotosStep } from './photos/PhotosStep';
import type { PhotoImport } from './photos/usePhotoImport';
import { RecipeStep } from './recipe/RecipeStep';
import { SurfaceStep } from './surface/SurfaceStep';
import { TechniqueStep } from './technique/TechniqueStep';

// Reanimated skips entering animations while Reduce Motion is on.
const ENTERING_ANIMATIONS = {
  forward: FadeInRight.duration(MOTION_DURATION_MS),
  backward: FadeInLeft.duration(MOTION_DURATION_MS),
};

type Transition = { step: WizardStep; direction?: keyof typeof ENTERING_ANIMATIONS };

type StepContentProps = {
  session: DraftSession;
  errors: DraftErrors;
  photoImport: PhotoImport;
  isDisabled: boolean;
  onOpenStep: (step: WizardStep) => void;
};

/** The current step, which slides in from the direction of navigation. */
export function StepContent({ session, errors, photoImport, isDisabled, onOpenStep }: StepContentProps) {
  const { step, draft, soldOn } = session;
  const [transition, setTransition] = useState<Transition>({ step });
  if (transition.step !== step) {
    setTransition({ step, direction: isStepAfter(step, transition.step) ? 'forward' : 'backward' });
  }

  return (
    <View style={[styles.viewport, isDisabled && styles.disabled]}>
      <Animated.View
        key={step}
        entering={transition.direction && ENTERING_ANIMATIONS[transition.direction]}
        style={styles.step}
      >
        {step === 'photos' && <PhotosStep photos={draft.photos} photoImport={photoImport} />}
        {step === 'basics' && <BasicsStep draft={draft} soldOn={soldOn} dateErrorCode={errors.pourDate} />}
        {step === 'technique' && <TechniqueStep techniqueId={draft.techniqueId} />}
        {step === 'recipe' && <RecipeStep draft={draft} />}
        {step === 'surface' && <SurfaceStep draft={draft} />}
        {step === 'notes' && (
          <NotesStep draft={draft} tagErrorCode={errors.tagText} onOpenStep={onOpenStep} />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  disabled: { pointerEvents: 'none' },
  step: { flex: 1 },
});
