import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Notice } from '../../components/feedback/Notice';
import { SwitchRow } from '../../components/fields/SwitchRow';
import { ScrollContent } from '../../components/ScrollContent';
import { useAsyncAction } from '../../components/useAsyncAction';
import { getErrorCode } from '../../models/errors';
import type { PourDetail } from '../../models/pour';
import { useServices } from '../../services/platformContext';
import type { ShareAnchor } from '../../services/sharing';
import { MOTION_DURATION_MS, shadows, spacing } from '../../theme/layout';
import { ShareCard } from './ShareCard';

/** A photo calls onLoadEnd when its fade-in starts, so readiness follows after that transition. */
function usePhotoReadiness(hasPhoto: boolean) {
  const [hasLoadEnded, setHasLoadEnded] = useState(false);
  const [isOpaque, setIsOpaque] = useState(false);

  useEffect(() => {
    if (!hasLoadEnded) return;
    const timeout = setTimeout(() => setIsOpaque(true), 2 * MOTION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [hasLoadEnded]);

  return { isReady: isOpaque || !hasPhoto, handlePhotoLoadEnd: () => setHasLoadEnded(true) };
}

export function SharePreview({ pour }: { pour: PourDetail }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { isRunning, error, runAction } = useAsyncAction();
  const { isReady, handlePhotoLoadEnd } = usePhotoReadiness(pour.photos.length > 0);
  const canIncludeRecipe = pour.recipe.lines.length > 0;
  const [isRecipeIncluded, setIsRecipeIncluded] = useState(canIncludeRecipe);
  const cardRef = useRef<View>(null);
  const buttonRef = useRef<View>(null);

  async function shareImage() {
    if (!cardRef.current) return;
    let anchor: ShareAnchor | undefined;
    // The New Architecture measures synchronously.
    buttonRef.current?.measureInWindow((x, y, width, height) => {
      anchor = { x, y, width, height };
    });
    const imagePath = await sharing.captureView(cardRef.current);
    await sharing.shareFile(imagePath, 'image/jpeg', anchor);
  }

  const errorKey = getErrorCode(error) === 'storageFull' ? 'share.storageFull' : 'share.failed';
  return (
    <>
      <ScrollContent tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.frame}>
          <ShareCard
            ref={cardRef}
            pour={pour}
            isRecipeIncluded={isRecipeIncluded}
            onPhotoLoadEnd={handlePhotoLoadEnd}
          />
        </View>
      </ScrollContent>
      <ActionBar
        header={
          <>
            {canIncludeRecipe && (
              <View style={styles.switchRow}>
                <SwitchRow
                  title={t('share.includeRecipe')}
                  subtitle={t('share.privacyHint')}
                  isOn={isRecipeIncluded}
                  onChange={setIsRecipeIncluded}
                />
              </View>
            )}
            {Boolean(error) && <Notice tone="error" message={t(errorKey)} />}
          </>
        }
      >
        <View ref={buttonRef} collapsable={false} style={styles.button}>
          <Button
            icon="export-variant"
            label={t('share.shareImage')}
            isBusy={isRunning || !isReady}
            onPress={() => runAction(shareImage)}
          />
        </View>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  frame: { width: '100%', maxWidth: 360, alignSelf: 'center', boxShadow: shadows.high },
  switchRow: { marginHorizontal: -spacing.row, marginVertical: -spacing.small },
  button: { flex: 1 },
});
