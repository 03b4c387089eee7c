import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { FormField } from '../../components/fields/FormField';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TitleRow } from '../../components/TitleRow';
import { useAppNavigation } from '../../navigation/routes';
import { DefaultsSection } from './DefaultsSection';
import { LogbookSection } from './LogbookSection';
import { SubscriptionSection } from './SubscriptionSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <ScrollContent>
        <TitleRow title={t('tabs.Settings')} />
        <DefaultsSection />
        <LogbookSection />
        <SubscriptionSection />
        <FormField label={t('settings.about')}>
          <ListGroup>
            <ListRow
              hasChevron
              title={t('legal.terms.title')}
              leading={<Icon name="text-box-outline" />}
              onPress={() => navigation.navigate('Legal', { documentId: 'terms' })}
            />
            <ListRow
              hasChevron
              title={t('legal.privacy.title')}
              leading={<Icon name="shield-lock-outline" />}
              onPress={() => navigation.navigate('Legal', { documentId: 'privacy' })}
            />
          </ListGroup>
        </FormField>
        <AppText variant="secondary" color="onSurfaceVariant" align="center">
          {t('settings.version', { version })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
