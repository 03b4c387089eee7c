import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TAB_ROLE } from '../../components/accessibility';
import { IconCircle } from '../../components/IconCircle';
import { Touchable } from '../../components/Touchable';
import type { MixingStep } from '../../models/mixingPlan';
import { getCheckKey, type MixingSession } from '../../models/mixingSession';
import { spacing } from '../../theme/layout';
import { CupDrawing } from './CupDrawing';
import { formatStepLabel } from './stepLabels';

const CUP_SIZE = { width: 54, height: 52 };
const CURRENT_CUP_SIZE = { width: 96, height: 100 };

type CupStripProps = { steps: MixingStep[]; session: MixingSession; onSelect: (stepIndex: number) => void };

/** One cup for each step. The current cup is enlarged and scrolled to the center. */
export function CupStrip({ steps, session: { stepIndex, checkedKeys }, onSelect }: CupStripProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);

  useEffect(() => {
    if (viewportWidth === 0) return;
    const center = spacing.screen + stepIndex * CUP_SIZE.width + CURRENT_CUP_SIZE.width / 2;
    scrollViewRef.current?.scrollTo({
      x: Math.max(center - viewportWidth / 2, 0),
      animated: !isMotionReduced,
    });
  }, [stepIndex, viewportWidth, isMotionReduced]);

  function renderCup(step: MixingStep, index: number) {
    const { width, height } = index === stepIndex ? CURRENT_CUP_SIZE : CUP_SIZE;
    const isComplete = step.ingredients.every(ingredient =>
      checkedKeys.includes(getCheckKey(index, ingredient)),
    );
    return (
      <Touchable
        key={index}
        role={TAB_ROLE}
        aria-label={formatStepLabel(t, step, steps)}
        aria-selected={index === stepIndex}
        onPress={() => onSelect(index)}
        style={[styles.cup, { width }]}
      >
        <CupDrawing ingredients={step.ingredients} height={height} />
        {isComplete && (
          <View style={styles.badge}>
            <IconCircle icon="check-bold" tone="success" size={22} />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <ScrollView
      horizontal
      ref={scrollViewRef}
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {steps.map(renderCup)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: {
    flexGrow: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.medium,
  },
  cup: { alignItems: 'center' },
  badge: { position: 'absolute', top: -spacing.small, right: 0 },
});
