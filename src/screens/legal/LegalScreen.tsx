import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/layout';

export function LegalScreen({ route, navigation }: RootScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const { title, sections } = t(`legal.${route.params.documentId}`, { returnObjects: true });
  return (
    <Screen>
      <ScreenHeader title={title} onExit={navigation.goBack} />
      <ScrollContent tabIndex={0} contentContainerStyle={styles.content}>
        {sections.map(({ heading, body }) => (
          <Section key={heading} title={heading}>
            <AppText color="onSurfaceVariant">{body}</AppText>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.extraLarge, paddingTop: spacing.large },
});
