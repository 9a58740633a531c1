import {Card} from 'components/Card';
import {Figure} from 'components/Figure';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {useAppSelector} from 'data/hooks';
import {selectNotificationStatus} from 'data/schedule/thunks';
import {selectIsUnlocked} from 'data/subscription/thunks';
import {ReminderBanner} from 'features/reminders/ReminderBanner';
import {LegalLinks} from 'features/subscription/LegalLinks';
import {SubscriptionCard} from 'features/subscription/SubscriptionCard';
import {t} from 'i18n';
import type {SceneProps} from 'navigation';
import {DataCard} from './DataCard';

export function SettingsScene({navigation}: SceneProps<'Settings'>) {
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const notifications = useAppSelector(selectNotificationStatus);
  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <ScrollArea>
        <SubscriptionCard />
        {isUnlocked && (
          <>
            <DataCard />
            <Card title={t('settings.notifications')}>
              <Figure
                variant="line"
                label={t('settings.permission')}
                value={t(`settings.${notifications}`)}
              />
              <ReminderBanner />
            </Card>
            <LegalLinks />
          </>
        )}
      </ScrollArea>
    </Screen>
  );
}
