import {Disclosure} from 'components/Disclosure';
import {EmptyState} from 'components/EmptyState';
import {List} from 'components/List';
import {MainButton} from 'components/MainButton';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {ReminderBanner} from 'features/reminders/ReminderBanner';
import {t} from 'i18n';
import {EventCard} from './EventCard';
import {useSchedule, type ScheduleRow} from './useSchedule';

export function ScheduleScene() {
  const view = useSchedule();

  const renderRow = (row: ScheduleRow) => {
    switch (row) {
      case 'nothingAhead':
        return (
          <EmptyState
            icon="calendar-clock"
            title={t('schedule.emptyTitle')}
            message={t('schedule.emptyMessage')}
          />
        );
      case 'pastHeading':
        return (
          <Disclosure
            title={t('schedule.past')}
            summary={String(view.pastCount)}
            isOpen={view.showsPast}
            onToggle={view.onTogglePast}
          />
        );
      case 'upcomingHeading':
        return <Section title={t('schedule.upcoming')} />;
      default:
        return <EventCard event={row} />;
    }
  };

  return (
    <Screen
      title={t('schedule.title')}
      footer={
        <MainButton
          label={t('schedule.add')}
          icon="plus"
          onPress={view.onAdd}
        />
      }>
      <List
        header={<ReminderBanner hasNoEvents={!view.hasEvents} />}
        items={view.rows}
        keyOf={row => (typeof row === 'string' ? row : `event/${row.id}`)}
        kindOf={row => (typeof row === 'string' ? row : 'event')}
        renderItem={renderRow}
      />
    </Screen>
  );
}
