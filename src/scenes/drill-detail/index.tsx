import {View} from 'react-native';
import {Card} from 'components/Card';
import {LineChart} from 'components/Chart/LineChart';
import {Chip} from 'components/Chip';
import {Dialog} from 'components/Dialog';
import {Figure} from 'components/Figure';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {List} from 'components/List';
import {MainButton} from 'components/MainButton';
import {Message} from 'components/Message';
import {Row} from 'components/Row';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import type {DrillSession} from 'core/drills/drill';
import {useNow} from 'data/hooks';
import {DrillHeading} from 'features/drills/DrillHeading';
import {RecordActions} from 'features/forms/RecordActions';
import {t} from 'i18n';
import {formatDateTime, formatShortDate} from 'i18n/dates';
import {drillScoreText} from 'i18n/describeDrill';
import type {SceneProps} from 'navigation';
import {layout} from 'theme/layout';
import {useDrillDetail} from './useDrillDetail';

export function DrillDetailScene(props: SceneProps<'DrillDetail'>) {
  const view = useDrillDetail(props);
  const now = useNow();
  const {drill, sessions, progress, deleting, setDeleting} = view;
  if (!drill) {
    return null;
  }
  const isPercent = drill.unit === 'percent';
  const dayOf = (session: DrillSession) =>
    formatShortDate(session.performedAt, now);
  const describe = (session: DrillSession) =>
    `${dayOf(session)}: ${drillScoreText(drill, session.score)}`;

  const header = (
    <View style={layout.stack}>
      <DrillHeading drill={drill} />
      <View style={layout.wrap}>
        {(['last', 'best'] as const).map(kind => (
          <Figure
            key={kind}
            label={t(`practice.${kind}`)}
            value={progress && `${progress[kind]}${isPercent ? '%' : ''}`}
          />
        ))}
      </View>
      {sessions.length > 0 && (
        <Card title={t('practice.scoreOverTime')}>
          <LineChart
            title={t('practice.scoreOverTime')}
            items={sessions}
            valueOf={({score}) => score}
            labelOf={dayOf}
            describe={describe}
            max={drill.maxScore ?? (isPercent ? 100 : undefined)}
            suffix={isPercent ? '%' : ''}
          />
        </Card>
      )}
      <Chip
        label={t(drill.archived ? 'practice.unarchive' : 'practice.archive')}
        icon="archive-outline"
        onPress={view.onToggleArchived}
      />
      <Section title={t('practice.history')} />
    </View>
  );

  return (
    <Screen
      title={t('practice.drill')}
      onBack={view.onBack}
      actions={
        <RecordActions
          onEdit={view.onEdit}
          onDelete={() => setDeleting('drill')}
        />
      }
      footer={
        <MainButton
          label={t('practice.addSession')}
          icon="plus"
          onPress={view.onAddSession}
        />
      }>
      <List
        header={header}
        items={view.newestFirst}
        keyOf={session => session.id}
        renderItem={session => (
          <View style={layout.row}>
            <Row
              title={drillScoreText(drill, session.score)}
              subtitle={formatDateTime(session.performedAt)}
              accessibilityHint={t('practice.editSession')}
              trailing={<Icon name="pencil-outline" color="muted" />}
              style={layout.fill}
              onPress={() => view.onEditSession(session)}
            />
            <IconButton
              label={t('practice.deleteSessionOf', {date: describe(session)})}
              icon="trash-can-outline"
              color="muted"
              onPress={() => setDeleting(session)}
            />
          </View>
        )}
        empty={<Message tone="info" text={t('practice.noSessionsMessage')} />}
      />
      {deleting === 'drill' && (
        <Dialog
          title={t('practice.deleteTitle', {name: drill.name})}
          message={t('practice.deleteMessage', {count: sessions.length})}
          actions={[
            {
              label: t('practice.deleteConfirm'),
              isDestructive: true,
              onPress: view.onDeleteDrill,
            },
          ]}
          onCancel={() => setDeleting(null)}
        />
      )}
      {deleting && deleting !== 'drill' && (
        <Dialog
          title={t('practice.deleteSessionTitle')}
          message={describe(deleting)}
          actions={[
            {
              label: t('practice.deleteSession'),
              isDestructive: true,
              onPress: () => view.onDelete(deleting),
            },
          ]}
          onCancel={() => setDeleting(null)}
        />
      )}
    </Screen>
  );
}
